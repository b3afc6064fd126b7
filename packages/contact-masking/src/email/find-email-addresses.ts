import type { NormalizedText } from '../text/normalize-text';
import { findMatches } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { hasUsernameSyntax, isProseWord, readLocalPart, type LocalPart } from './local-part';
import { COMMON_TLD, EXPLICIT_AT, KNOWN_TLD, MAIL_PROVIDER, WRITTEN_DOT } from './syntax';

/** A domain label. It is not a time or a load, as in "doors@7pm" and "5x5@80kg". */
const LABEL = String.raw`(?!\d{1,3}(?:[ap]m|kg|lbs?)\b|\d{1,2}\b)[a-z\d][a-z\d-]{0,62}`;
const LOOSE_TLD = String.raw`(?:(?:${WRITTEN_DOT}| ?\.| \. |dot)${KNOWN_TLD}|(?: ?[.,~]{1,3} ?| dot| {1,3}|_)${COMMON_TLD})`;
const LOOSE_TLDS = String.raw`${LOOSE_TLD}{1,3}(?![a-z\d])`;
const SUBDOMAINS = String.raw`(?:(?:\.| \. | dash |${WRITTEN_DOT})${LABEL}){0,3}`;
const PROVIDER_DOMAIN = String.raw`${MAIL_PROVIDER}(?:${LOOSE_TLDS}|(?:com)?\b)`;
const PLAIN_AT = String.raw`\s{1,3}(?:at|a t)\s{1,3}`;

/** `pattern` matches from the "@" to the end of the domain. The more it resembles prose, the more `accepts` requires. */
type DomainRule = { pattern: RegExp; accepts: (localPart: LocalPart) => boolean };

const isName = (localPart: LocalPart): boolean => !localPart.isProse;
const isMailboxName = (localPart: LocalPart): boolean => !localPart.isProse && localPart.hasMailboxEvidence;

const DOMAIN_RULES: DomainRule[] = [
  // name@example.org
  { pattern: new RegExp(String.raw`@(?:${LABEL}\.){1,5}[a-z]{2,24}`, 'g'), accepts: () => true },
  // name @ gmail
  { pattern: new RegExp(`${EXPLICIT_AT}${PROVIDER_DOMAIN}`, 'g'), accepts: isName },
  // name (at) example (dot) org
  { pattern: new RegExp(String.raw`(?!\s@\w)${EXPLICIT_AT}${LABEL}${SUBDOMAINS}${LOOSE_TLDS}`, 'g'), accepts: isName },
  // name at gmail.com
  { pattern: new RegExp(`${PLAIN_AT}${MAIL_PROVIDER}${LOOSE_TLDS}`, 'g'), accepts: isName },
  // name at gmail
  { pattern: new RegExp(`${PLAIN_AT}${PROVIDER_DOMAIN}`, 'g'), accepts: isName },
  // name at example dot org
  {
    pattern: new RegExp(
      `${PLAIN_AT}${LABEL}(?: (?!at |dot )${LABEL}){0,2}?${SUBDOMAINS}(?=${WRITTEN_DOT}| dotcom)${LOOSE_TLDS}`,
      'g',
    ),
    accepts: isName,
  },
  // name at example.org, name @example.org
  {
    pattern: new RegExp(String.raw`(?:${PLAIN_AT}| @| ?[~#] ?)${LABEL}${SUBDOMAINS}(?= ?\.)${LOOSE_TLDS}`, 'g'),
    accepts: isMailboxName,
  },
  // name🌀gmail.com, name gmail com, nameATgmailDOTcom
  { pattern: new RegExp(String.raw`(?: ?[~#*&%/,(-]{1,3} ?| )?${MAIL_PROVIDER}${LOOSE_TLDS}`, 'g'), accepts: isName },
  // name99 on gmail, name99 (gmail)
  {
    pattern: new RegExp(
      String.raw`,? (?:(?:(?:its |it's )?(?:on|with|via|over at|at)(?: the)? )?${PROVIDER_DOMAIN}|\(${PROVIDER_DOMAIN}\))`,
      'g',
    ),
    accepts: isMailboxName,
  },
];

/** nameATexampleDOTorg */
const CONCATENATED_ADDRESS = new RegExp(
  String.raw`\b(?=[\w.]{6,80}dot)[\w.]{2,40}at[a-z\d]{2,40}(?:dot${KNOWN_TLD}){1,2}\b`,
  'g',
);

/** my gmail is name99 */
const USERNAME_AFTER_PROVIDER = new RegExp(
  String.raw`\b${PROVIDER_DOMAIN}(?:,? (?:and )?(?:my |the )?(id|address|addy|account|user ?name|user|handle|name))?(?: is(?: just)?|,? it'?s| under| as| ?[:=-]) {0,2}(\w[\w.+-]{2,62}\w)`,
  'g',
);
const PREDICATE_SUFFIX = /(?:ed|ing|ly|ive|ble|ous|ful|ic|less|ent)$/;
const MIN_PLAIN_USERNAME_LENGTH = 9;

function findAddressesByDomain(text: string, { pattern, accepts }: DomainRule): Span[] {
  return findMatches(pattern, text).flatMap((match) => {
    const localPart = readLocalPart(text, match.index);
    return localPart && accepts(localPart) ? [{ start: localPart.start, end: getMatchSpan(match).end }] : [];
  });
}

function findUsernamesAfterProvider(text: string): Span[] {
  return findMatches(USERNAME_AFTER_PROVIDER, text).flatMap((match) => {
    const [, label, username = ''] = match;
    const isPredicate = isProseWord(username) || PREDICATE_SUFFIX.test(username);
    const isPlainUsername = !isPredicate && (label !== undefined || username.length >= MIN_PLAIN_USERNAME_LENGTH);
    const { end } = getMatchSpan(match);
    return hasUsernameSyntax(username) || isPlainUsername ? [{ start: end - username.length, end }] : [];
  });
}

export function findEmailAddresses({ text }: NormalizedText): Span[] {
  return [
    ...DOMAIN_RULES.flatMap((rule) => findAddressesByDomain(text, rule)),
    ...findMatches(CONCATENATED_ADDRESS, text).map(getMatchSpan),
    ...findUsernamesAfterProvider(text),
  ];
}
