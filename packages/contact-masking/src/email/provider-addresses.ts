import { getTextBefore } from '../text/context';
import { findMatches, matchAtOffset } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { hasUsernameSyntax, isMailboxName, isName, isProseWord, readLocalPart } from './local-part';
import { EXPLICIT_AT, LOOSE_TLDS, MAIL_PROVIDER, PLAIN_AT } from './syntax';

type ProviderDomain = Span & { hasTld: boolean };

const PROVIDER_DOMAIN = new RegExp(
  String.raw`${MAIL_PROVIDER}(?:(${LOOSE_TLDS})|(?:com)?\b(?! (?:finance|news|sports?|answers|auctions|fantasy|app)\b))`,
  'g',
);

/** What can stand between a local part and a provider. The more it resembles prose, the more evidence it needs. */
const SEPARATOR_RULES = [
  // name @ gmail, name at gmail
  { pattern: new RegExp(`(?:${EXPLICIT_AT}|${PLAIN_AT})$`), requiresTld: false, acceptsLocalPart: isName },
  // name99 on gmail, name99 (gmail)
  {
    pattern: /(?:,? (?:(?:(?:it'?s|over) )?(?:on|with|via|at the) )?| ?\()$/,
    requiresTld: false,
    acceptsLocalPart: isMailboxName,
  },
  // name🌀gmail.com, name gmail com, nameATgmailDOTcom
  { pattern: /(?: ?[~#*&%$^=|/(-]{1,3} ?| )?$/, requiresTld: true, acceptsLocalPart: isName },
];

const USERNAME_LABEL = ',? (?:and )?(?:my |the )?(?:id|address|addy|account|user ?name|user|handle|name)';
const COPULA = String.raw` is(?: just)?|,? it'?s|,? i'?m| under| as| ?[:=-]|(?<=\.com) (?:to|after)|(?<=id|user|name) `;
const USERNAME_AFTER = new RegExp(String.raw`(${USERNAME_LABEL})?(?:${COPULA}) {0,2}\b(\w[\w.+-]{2,62}\w)`, 'y');
const USERNAME_BEFORE = /\b(\w[\w.+-]{2,40}\w),? (?:is|that'?s) (?:my|our) $/;
const PREDICATE_SUFFIX = /(?:ed|ing|ly|ive|ble|ous|ful|ic|less|ent)$/;
const MIN_PLAIN_USERNAME_LENGTH = 9;

function readAddress(text: string, domain: ProviderDomain): Span | undefined {
  const textBefore = getTextBefore(text, domain.start);
  for (const { pattern, requiresTld, acceptsLocalPart } of SEPARATOR_RULES) {
    const separator = pattern.exec(textBefore)?.[0];
    if (separator === undefined || (requiresTld && !domain.hasTld)) continue;
    const localPart = readLocalPart(text, domain.start - separator.length);
    const isBracketed = separator.endsWith('(') && text[domain.end] === ')';
    if (localPart && acceptsLocalPart(localPart))
      return { start: localPart.start, end: domain.end + Number(isBracketed) };
  }
  return undefined;
}

function isPredicate(word: string): boolean {
  return isProseWord(word) || PREDICATE_SUFFIX.test(word);
}

/** A long plain word counts as a username, except beside "outlook", which is also an ordinary noun. */
function isUsername(text: string, domain: ProviderDomain, word: string): boolean {
  if (hasUsernameSyntax(word)) return true;
  return word.length >= MIN_PLAIN_USERNAME_LENGTH && !isPredicate(word) && !text.startsWith('outlook', domain.start);
}

/** Reads the username in "my gmail is name99", but not the predicate in "my gmail is overflowing". */
function readUsernameAfter(text: string, domain: ProviderDomain): Span | undefined {
  const match = matchAtOffset(USERNAME_AFTER, text, domain.end);
  if (!match) return undefined;
  const [, label, username = ''] = match;
  const isLabelledName = label !== undefined && !isPredicate(username);
  const { end } = getMatchSpan(match);
  return isLabelledName || isUsername(text, domain, username) ? { start: end - username.length, end } : undefined;
}

/** Reads the username in "name99 is my gmail". */
function readUsernameBefore(text: string, domain: ProviderDomain): Span | undefined {
  const match = USERNAME_BEFORE.exec(getTextBefore(text, domain.start));
  if (!match) return undefined;
  const [phrase, username = ''] = match;
  const start = domain.start - phrase.length;
  return isUsername(text, domain, username) ? { start, end: start + username.length } : undefined;
}

/** Finds addresses at well-known providers, which are recognizable without an "@" or a top-level domain. */
export function findProviderAddresses(text: string): Span[] {
  return findMatches(PROVIDER_DOMAIN, text).flatMap((match) => {
    const domain = { ...getMatchSpan(match), hasTld: match[1] !== undefined };
    return readAddress(text, domain) ?? readUsernameAfter(text, domain) ?? readUsernameBefore(text, domain) ?? [];
  });
}
