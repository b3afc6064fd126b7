import { createWordSet } from '../text/patterns';
import { MEASUREMENT_UNIT, STOP_WORDS } from '../text/vocabulary';

/** Words that describe a road, a court or a drive in prose: "2 tennis court", "6 straight road". */
const DESCRIPTIVE_WORDS = createWordSet(`
  decent insane lovely scary steep rocky muddy bumpy windy dusty dodgy heavy wet dry dark tight wide narrow flat killer
  want need make take keep learn help beginner pro elite junior senior major minor public private
  amazing awesome bad best better big biggest busy cheap classic consecutive cool crazy different easy empty entire
  epic extra famous fast fav fave favorite favourite final free full fun good great half happy hard huge last little
  local long massive new next nice old open perfect possible pretty proper quick quiet random real right left rough safe
  same separate short simple single slow small solid special straight super sure tiny top total tough weird whole wrong
  first second third fourth fifth one two three four five six seven eight nine ten way lane point star man person player
  game match win team kid car bus bike cycle wheel speed door bed bedroom storey story piece pack part stage round
  dirt gravel sealed toll country mountain ring side back front home outside inside middle centre center indoor outdoor
  tennis basketball netball squash badminton pickleball padel volleyball clay grass food supreme family federal
  test flash usb thumb disk disc ssd external cover line scoring carry touchdown play blood charity toy leg hip
  barbell dumbbell cable upright seated pendlay drum guitar bar beat swim swimming memory victory pride love like started
  smart clever stupid silly lazy smooth clear strange proven wins draws losses friday saturday sunday weekend
`);

/** Frequent street names that are too short or too ordinary to be recognized as proper nouns. */
const COMMON_STREET_NAMES = createWordSet(`
  main high king kings queens princes park mill oak elm ash pine gum fern rose ivy palm bay lake hill glen wood tree view
  east west spring central james charles thomas edwards williams jones adams johns marys
`);

/** The pattern of a word that is neither a stop word nor a measurement unit. */
export const NAME_WORD = String.raw`(?!(?:${[...STOP_WORDS].join('|')}|${MEASUREMENT_UNIT})(?![a-z']))[a-z][a-z'-]{1,24}\b`;

const UNIT_WORD = new RegExp(`^(?:${MEASUREMENT_UNIT}|[hkmx])$`);
const INFLECTION_SUFFIX = /(?:[^s]s|ing|ed|[^e]ly|ful|ive|ous|ble|[^r]est|ic|al|tion)$/;

/** Returns whether `word` can be part of the name of a street, a building or a town. */
export function isNameWord(word: string): boolean {
  return !STOP_WORDS.has(word) && word !== 'will';
}

export function isMeasurementUnit(word: string): boolean {
  return UNIT_WORD.test(word);
}

export function isDescriptiveWord(word: string): boolean {
  return DESCRIPTIVE_WORDS.has(word);
}

/** Returns whether `word` resembles a proper noun even in lower case. */
export function isDistinctiveName(word: string): boolean {
  if (COMMON_STREET_NAMES.has(word)) return true;
  return word.length >= 5 && !DESCRIPTIVE_WORDS.has(word) && !INFLECTION_SUFFIX.test(word);
}

/** Returns whether `casedText` has a capitalized word and no word in lower case. */
export function isTitleCase(casedText: string): boolean {
  return /[A-Z][a-z]/.test(casedText) && !/(?:^|\s)(?!and\b)[a-z]/.test(casedText);
}

export function extractWords(text: string): string[] {
  return text.match(/[a-z][a-z']*/g) ?? [];
}
