import { getTextBefore } from '../text/context';
import { createWordSet } from '../text/patterns';
import { NUMBER_WORD, STOP_WORDS } from '../text/vocabulary';
import { EMAIL_CUE, WRITTEN_DOT } from './syntax';

/** The mailbox name before an "@". */
export type LocalPart = {
  start: number;
  /** An ordinary word, as in "i work at". */
  isProse: boolean;
  /** It has the form of a username, or follows a word such as "email". */
  hasMailboxEvidence: boolean;
};

const NUMBER = String.raw`(?:\d{1,4}|oh|${NUMBER_WORD})`;
const ATOM = String.raw`(?:(?:[a-z\d] {1,2}){2,30}[a-z\d]|\w(?:[\w+%-]|\.(?!\.\.)|'(?=\w\w)){0,63})`;
const JOINER = String.raw`(?:${WRITTEN_DOT}| ?[([]?(?:under ?score|dash|hyphen)[)\]]? ?| plus | [._] )`;
const LOCAL_PART = new RegExp(String.raw`(?<!\w|\w')${ATOM}(?:(?=[ ([])${JOINER}${ATOM}){0,4}(?: ${NUMBER}){0,4}$`);

/** The first name in "email is jane citizen at gmail". */
const LEADING_NAME = /(?:\b(?:is|its|it's|at|on|me)|:) ([a-z]{2,20} )$/;
const USERNAME_SYNTAX = new RegExp(String.raw`[a-z] ?\d|\w[._+]\w| (?:dot|underscore) `);
const EMAIL_CUE_BEFORE = new RegExp(String.raw`${EMAIL_CUE}(?:\W{1,3}[a-z']{1,12}){0,3}\W{1,4}$`);

const ROLE_NAMES = createWordSet('admin bookings contact enquiries hello hi info mgmt office press sales support');
const WORDS_BEFORE_AT = createWordSet(`
  work works job intern internship engineer manager developer career interview look looks shop store buy bought sell
  sold order book apply live online available free cheap cheaper sale tickets tix merch article blog review story
  video page site website profile account acc stuff one good bad better best terrible email emails mail address id
  inbox add put love hate like prefer using try open visit spam folder message messages use check team people guy
  friend back login details course recipe code deal years
`);

export function isName(localPart: LocalPart): boolean {
  return !localPart.isProse;
}

export function isMailboxName(localPart: LocalPart): boolean {
  return isName(localPart) && localPart.hasMailboxEvidence;
}

export function isProseWord(word: string): boolean {
  return STOP_WORDS.has(word) || WORDS_BEFORE_AT.has(word);
}

export function hasUsernameSyntax(value: string): boolean {
  return USERNAME_SYNTAX.test(value);
}

/** Returns the local part that ends at `end`. */
export function readLocalPart(text: string, end: number): LocalPart | undefined {
  const value = LOCAL_PART.exec(getTextBefore(text, end))?.[0];
  if (!value) return undefined;
  const textBefore = getTextBefore(text, end - value.length);
  const leadingName = LEADING_NAME.exec(textBefore)?.[1] ?? '';
  const hasLeadingName = /^[a-z]+(?: |$)/.test(value) && text[end] !== '@' && !isProseWord(leadingName.trim());
  const hasCue = EMAIL_CUE_BEFORE.test(textBefore);
  return {
    start: end - value.length - (hasLeadingName && hasCue ? leadingName.length : 0),
    isProse: isProseWord(value) || (!hasCue && /^[a-z]{3,6}(?:ed|ing)$|^\d{1,4}$/.test(value)),
    hasMailboxEvidence: hasCue || ROLE_NAMES.has(value) || hasUsernameSyntax(value),
  };
}
