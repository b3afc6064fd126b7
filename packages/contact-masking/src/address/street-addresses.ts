import { getTextAfter } from '../text/context';
import type { NormalizedText } from '../text/normalize-text';
import { createWordSet, findMatches, matchAtOffset } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { scoreContext } from './address-context';
import { hasUnitLabel, HOUSE_NUMBER, includeUnits } from './house-numbers';
import { isDescriptiveWord, isDistinctiveName, isMeasurementUnit, isNameWord, isTitleCase } from './name-words';
import { measureLocality } from './postcodes';
import { COMPOUND_NOUN, getStreetTypeWeight } from './street-types';

/** A street name and its type, such as "Tarcoola Vale" and "Close". */
type Street = Span & { nameWords: string[]; typeStart: number; typeWeight: number };

const MAX_STREET_WORD_COUNT = 6;
const MIN_ADDRESS_SCORE = 2;

const NUMBER = new RegExp(String.raw`(?<![a-z\d$]|\d[.,:])(?:${HOUSE_NUMBER}(?![a-z\d])|\d{1,5}(?=[a-z]{4}))`, 'g');
const FIRST_WORD = /(?:,?\s{1,3}| ?[-_.~*/] ?)?(\d{1,3}(?:st|nd|rd|th)?\b|[a-z][a-z\d'@$]{0,24})/y;
const NEXT_WORD = /(?: {1,3}|[-_.*/]| ?~ ?|(?<=\b[a-z]{1,2})\. )([a-z\d$][a-z\d'@$]{0,24})/y;
const ABBREVIATION_PERIOD = /(?<=\b(?:st|rd|dr|ave|blvd|ln|ct|pl|cres|tce|pde|hwy))\.(?=,| \S)/y;
const DIRECTION_SUFFIX = /,? (?:[ns]\.?[ew]\b|(?:[nsew]|north|south|east|west)(?=[,.\n]|$| (?!of\b)[a-z]{4}))/y;
const PLURAL_NOUN = / ([a-z]{2,20}[^\Wsu]s)\b/y;

/** Titles and landmarks, without spaces or the street type. People mention them far more often than they live there. */
const WELL_KNOWN_ADDRESSES = createWordSet(`
  21jump 22jump 10cloverfield 10downing 11downing 221bbaker 4privet 12grimmauld 123sesame 742evergreen
  1600pennsylvania 84charingcross 10rillington 30rockefeller 24sussex
`);

/** Returns each way to read the words at `offset` as a street: "Oak Grove Court" also contains "Oak Grove". */
function listStreets(text: string, offset: number): Street[] {
  const streets: Street[] = [];
  const nameWords: string[] = [];
  let match = matchAtOffset(FIRST_WORD, text, offset);
  while (match && nameWords.length < MAX_STREET_WORD_COUNT) {
    const [, word = ''] = match;
    const { end } = getMatchSpan(match);
    if (!isNameWord(word) && !(word === 'the' && nameWords.length === 0)) break;
    const typeWeight = getStreetTypeWeight(word);
    if (typeWeight !== undefined && nameWords.length > 0) {
      streets.push({ start: offset, end, nameWords: [...nameWords], typeStart: end - word.length, typeWeight });
    }
    if (nameWords.length > 1 && /^\d+$/.test(word)) break;
    nameWords.push(word);
    match = matchAtOffset(NEXT_WORD, text, end);
  }
  return streets;
}

function startsCompoundNoun(text: string, street: Street): boolean {
  return COMPOUND_NOUN.test(getTextAfter(text, street.typeStart));
}

/** Prefers the stronger street type, then the longer street if its type directly follows the shorter one. */
function selectStreet({ text, casedText }: NormalizedText, shorter: Street, longer: Street): Street {
  if (startsCompoundNoun(text, longer)) return shorter;
  if (longer.typeWeight > shorter.typeWeight) return longer;
  const isAdjacent = longer.nameWords.length === shorter.nameWords.length + 1;
  const isSameName = longer.typeWeight === shorter.typeWeight || isTitleCase(casedText.slice(longer.start, longer.end));
  return isAdjacent && isSameName ? longer : shorter;
}

function scoreName({ nameWords }: Street, isCapitalized: boolean): number {
  const [firstWord = ''] = nameWords;
  if (isMeasurementUnit(firstWord)) return isCapitalized ? -1 : -4;
  if (isCapitalized) return nameWords.some(isDistinctiveName) ? 2 : 1;
  if (nameWords.every(isDescriptiveWord) || nameWords.some(isMeasurementUnit)) return -2;
  if (nameWords.length > 2 || /^(?:the|\d+)$/.test(firstWord) || isDescriptiveWord(nameWords.at(-1) ?? '')) return -1;
  return nameWords.some(isDistinctiveName) && !isDescriptiveWord(firstWord) ? 1 : 0;
}

/** Scores the word after the street. In "3 Abbey Road posters", the number counts that word. */
function scoreNextWord({ text, casedText }: NormalizedText, street: Street, isCapitalized: boolean): number {
  if (startsCompoundNoun(text, street)) return -2;
  const pluralNoun = matchAtOffset(PLURAL_NOUN, casedText, street.end)?.[1];
  if (!pluralNoun || !isNameWord(pluralNoun)) return 0;
  return isCapitalized ? -3 : -1;
}

function includeStreetSuffix(text: string, streetEnd: number): number {
  const end = streetEnd + (matchAtOffset(ABBREVIATION_PERIOD, text, streetEnd) ? 1 : 0);
  return end + (matchAtOffset(DIRECTION_SUFFIX, text, end)?.[0].length ?? 0);
}

function readAddress(normalizedText: NormalizedText, houseNumber: Span): Span | undefined {
  const { text, casedText } = normalizedText;
  const streets = listStreets(text, houseNumber.end);
  if (streets.length === 0) return undefined;

  const street = streets.reduce((shorter, longer) => selectStreet(normalizedText, shorter, longer));
  const span = includeUnits(text, { start: houseNumber.start, end: includeStreetSuffix(text, street.end) });
  const numberText = text.slice(houseNumber.start, houseNumber.end);
  const isCapitalized = isTitleCase(casedText.slice(street.start, street.end));
  const isWellKnown = WELL_KNOWN_ADDRESSES.has(numberText + street.nameWords.join(''));

  let score = street.typeWeight + scoreContext(text, span) + scoreNextWord(normalizedText, street, isCapitalized);
  score += isWellKnown ? -street.typeWeight : scoreName(street, isCapitalized);
  if (numberText === 'one') score -= 1;
  if (hasUnitLabel(text, span)) score += 2;
  if (measureLocality(text, span.end) > 0) score += 4;
  return score >= MIN_ADDRESS_SCORE ? span : undefined;
}

/** Finds a house number, a name and a street type, where the evidence for an address outweighs that for prose. */
export function findStreetAddresses(normalizedText: NormalizedText): Span[] {
  return findMatches(NUMBER, normalizedText.text).flatMap(
    (match) => readAddress(normalizedText, getMatchSpan(match)) ?? [],
  );
}
