import { getTextAfter } from '../text/context';
import type { NormalizedText } from '../text/normalize-text';
import { createWordSet, findMatches, matchAtOffset } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { scoreContext } from './address-context';
import { hasUnitLabel, HOUSE_NUMBER, includeUnits } from './house-numbers';
import { isDescriptiveWord, isDistinctiveName, isMeasurementUnit, isNameWord, isTitleCase } from './name-words';
import { measureLocality } from './postcodes';
import { COMPOUND_NOUN, getStreetTypeWeight, PRIMARY_TYPE_WEIGHT } from './street-types';

/** A street name and its type, such as "Tarcoola Vale" and "Close". */
type Street = Span & { nameWords: string[]; typeStart: number; typeWeight: number };

const MAX_STREET_WORD_COUNT = 6;
const MIN_ADDRESS_SCORE = 2;
const MAX_TYPICAL_COUNT = 20;
/** The weight of an unlisted last word in a capitalized name, as in "Holloway Head". */
const UNKNOWN_TYPE_WEIGHT = -2;

const NUMBER = new RegExp(String.raw`(?<![a-z\d$]|\d[.,:])(?:${HOUSE_NUMBER}(?![a-z\d])|\d{1,5}(?=[a-z]{4}))`, 'g');
const FIRST_WORD =
  /(?:,?\s{1,3}| ?[-_.~*/] ?)?(\d{1,3}(?:st|nd|rd|th)?\b(?! \d)|(?:[a-z] ){3,20}[a-z]\b|[a-z][a-z\d'@$]{0,24})/y;
const NEXT_WORD = /(?: {1,3}|[-_.*/]| ?~ ?|(?<=\b[a-z]{1,2})\. )((?:[a-z] ){3,20}[a-z]\b|[a-z\d$][a-z\d'@$]{0,24})/y;
const ABBREVIATION_PERIOD = /(?<=\b(?:st|rd|dr|ave|blvd|ln|ct|pl|cres|tce|pde|hwy))\.(?=,| \S)/y;
const DIRECTION_SUFFIX = /,? (?:[ns]\.?[ew]\b|(?:[nsew]|north|south|east|west)(?=[,.\n]|$| (?!of\b)[a-z]{4}))/y;
const PROPER_NAME = /^(?: [A-Z][a-z'][A-Za-z]+){2}(?<!s)$/;
/** What can precede the number in a street name such as "104 St" or "NW 12 Ave". */
const NUMBERED_STREET_PREFIX = /^(?:north|south|east|west|[ns]?[ew]?)$/;
const TOWN_NAME = /, [A-Z][a-z]{2}/y;
const POSTAL_ABBREVIATION = /(?:tce|terr?|ln|dr|pl)\b/y;
const PLURAL_NOUN = / ([a-z]{2,20}[^\Wsu]s)\b/y;

/** Titles and landmarks, without spaces or the street type. People mention them far more often than they live there. */
const WELL_KNOWN_ADDRESSES = createWordSet(`
  10cloverfield 10downing 11downing 221bbaker 4privet 12grimmauld 742evergreen
  1600pennsylvania 84charingcross 10rillington 30rockefeller 24sussex
  jump wall sesame fury oldtown yellowbrick diagon
`);
const DESCRIPTIVE_STREET_NAMES = createWordSet(
  'new old long front centre center mountain first second third fourth fifth',
);

function getLastWordWeight(word: string, casedStreet: string): number | undefined {
  return getStreetTypeWeight(word) ?? (PROPER_NAME.test(casedStreet) ? UNKNOWN_TYPE_WEIGHT : undefined);
}

/** Returns each way to read the words at `offset` as a street: "Oak Grove Court" also contains "Oak Grove". */
function listStreets({ text, casedText }: NormalizedText, offset: number): Street[] {
  const streets: Street[] = [];
  const nameWords: string[] = [];
  let match = matchAtOffset(FIRST_WORD, text, offset);
  while (match && nameWords.length < MAX_STREET_WORD_COUNT) {
    const [, spelling = ''] = match;
    const word = spelling.replaceAll(' ', '');
    const { end } = getMatchSpan(match);
    if (!isNameWord(word) && !(word === 'the' && nameWords.length === 0)) break;
    const typeWeight = nameWords.length > 0 ? getLastWordWeight(word, casedText.slice(offset, end)) : undefined;
    if (typeWeight !== undefined) {
      streets.push({ start: offset, end, nameWords: [...nameWords], typeStart: end - spelling.length, typeWeight });
    }
    if (/^[a-z]?\d+$/.test(word) && !NUMBERED_STREET_PREFIX.test(nameWords.join(' '))) break;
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

/** "One" and years are common in prose. A large number that is not round is rarely a count. */
function scoreHouseNumber(numberText: string): number {
  if (/^(?:one|1|19[5-9]\d|20[0-3]\d)$/.test(numberText)) return -1;
  return /^\d{2,4}[1-9]$/.test(numberText) ? 1 : 0;
}

function scoreName({ nameWords, typeWeight }: Street, isCapitalized: boolean): number {
  const [firstWord = ''] = nameWords;
  if (typeWeight === PRIMARY_TYPE_WEIGHT && DESCRIPTIVE_STREET_NAMES.has(nameWords.join(' ')))
    return Number(isCapitalized);
  if (isMeasurementUnit(firstWord)) return isCapitalized ? typeWeight - PRIMARY_TYPE_WEIGHT : -4;
  if (isCapitalized) return nameWords.some(isDistinctiveName) ? 2 : 1;
  if (nameWords.every(isDescriptiveWord) || nameWords.some(isMeasurementUnit)) return -2;
  if (nameWords.length > 3 || /^(?:the|\d+)$/.test(firstWord) || isDescriptiveWord(nameWords.at(-1) ?? '')) return -1;
  return nameWords.some(isDistinctiveName) && !isDescriptiveWord(firstWord) ? 1 : 0;
}

/** Scores the word after the street. In "3 theme park rides", the number counts that word. */
function scoreNextWord({ text, casedText }: NormalizedText, street: Street, canBeCount: boolean): number {
  if (startsCompoundNoun(text, street)) return -2;
  const pluralNoun = matchAtOffset(PLURAL_NOUN, casedText, street.end)?.[1];
  if (!pluralNoun || !isNameWord(pluralNoun)) return 0;
  if (street.typeWeight <= 0) return -3;
  const isAbbreviated = street.end - street.typeStart <= 3;
  const isProperName =
    street.typeWeight === PRIMARY_TYPE_WEIGHT && isTitleCase(casedText.slice(street.start, street.end));
  return canBeCount && !isAbbreviated && !isProperName ? -3 : -1;
}

/** A title or a landmark is not written with a town or with a postal abbreviation. */
function isWellKnownAddress({ text, casedText }: NormalizedText, numberText: string, street: Street): boolean {
  if (matchAtOffset(TOWN_NAME, casedText, street.end)) return false;
  if (matchAtOffset(POSTAL_ABBREVIATION, text, street.typeStart)) return false;
  const streetName = street.nameWords.join('');
  return WELL_KNOWN_ADDRESSES.has(streetName) || WELL_KNOWN_ADDRESSES.has(numberText + streetName);
}

function includeStreetSuffix(text: string, streetEnd: number): number {
  const end = streetEnd + (matchAtOffset(ABBREVIATION_PERIOD, text, streetEnd) ? 1 : 0);
  return end + (matchAtOffset(DIRECTION_SUFFIX, text, end)?.[0].length ?? 0);
}

function readAddress(normalizedText: NormalizedText, houseNumber: Span): Span | undefined {
  const { text, casedText } = normalizedText;
  const streets = listStreets(normalizedText, houseNumber.end);
  if (streets.length === 0) return undefined;

  const street = streets.reduce((shorter, longer) => selectStreet(normalizedText, shorter, longer));
  const span = includeUnits(text, { start: houseNumber.start, end: includeStreetSuffix(text, street.end) });
  const numberText = text.slice(houseNumber.start, houseNumber.end);
  const isCapitalized = isTitleCase(casedText.slice(street.start, street.end));
  const isWellKnown = isWellKnownAddress(normalizedText, numberText, street);
  const contextScore = scoreContext(text, span);
  const canBeCount = contextScore <= 0 && span.start === houseNumber.start && Number(numberText) <= MAX_TYPICAL_COUNT;

  let score = street.typeWeight + contextScore + scoreNextWord(normalizedText, street, canBeCount);
  score += isWellKnown ? -street.typeWeight : scoreName(street, isCapitalized);
  score += scoreHouseNumber(numberText);
  if (text[houseNumber.end] === ',' && !isCapitalized) score -= 1;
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
