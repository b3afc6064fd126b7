import type { NormalizedText } from '../text/normalize-text';
import { createAlternation, findMatches } from '../text/patterns';
import { getMatchSpan, type Span } from '../text/span';
import { isMailboxName, isName, readLocalPart, type LocalPart } from './local-part';
import { findProviderAddresses } from './provider-addresses';
import { EXPLICIT_AT, KNOWN_TLD, LOOSE_TLDS, MAIL_PROVIDER, PLAIN_AT, WRITTEN_DOT } from './syntax';

/** A domain label. It is not a time or a load, as in "doors@7pm" and "5x5@80kg". */
const LABEL = String.raw`(?!\d{1,3}(?:[ap]m|kg|lbs?)\b|\d{1,2}\b|dot\b)[a-z\d][a-z\d-]{0,62}`;
const SUBDOMAINS = String.raw`(?:(?:\.| \. | dash |${WRITTEN_DOT})${LABEL}){0,4}`;

/** Mail domains whose names are also words or companies, so that they mean a mailbox only with a top-level domain. */
const AMBIGUOUS_PROVIDER = createAlternation(
  'live me mac msn mail sky comcast verizon att rogers shaw telus sympatico tpg',
);

/** `pattern` matches from the "@" to the end of the domain. */
type DomainRule = { pattern: RegExp; acceptsLocalPart: (localPart: LocalPart) => boolean };

const DOMAIN_RULES: DomainRule[] = [
  // name@example.org, without the last word of "name@example.com.thanks"
  { source: String.raw`@(?:(?!com\.[a-z]{3})${LABEL}\.){1,5}[a-z]{2,24}`, acceptsLocalPart: () => true },
  // name (at) example (dot) org
  { source: String.raw`(?!\s@\w)(?:${EXPLICIT_AT}|[~#])${LABEL}${SUBDOMAINS}${LOOSE_TLDS}`, acceptsLocalPart: isName },
  // name at example dot org
  {
    source: `${PLAIN_AT}(?!${MAIL_PROVIDER} )${LABEL}(?: (?!at |the dot)${LABEL}){0,2}?${SUBDOMAINS}(?=${WRITTEN_DOT}| dotcom| (?:period|point|full stop) (?:com|org))${LOOSE_TLDS}`,
    acceptsLocalPart: isName,
  },
  // name at live.com
  { source: String.raw`${PLAIN_AT}${AMBIGUOUS_PROVIDER}(?=\.(?:co|net|ca))${LOOSE_TLDS}`, acceptsLocalPart: isName },
  // name99 at example.org, name99 @example.org
  {
    source: String.raw`(?:${PLAIN_AT}| @| [~#] )${LABEL}${SUBDOMAINS}(?= ?\.)${LOOSE_TLDS}`,
    acceptsLocalPart: isMailboxName,
  },
].map(({ source, acceptsLocalPart }) => ({ pattern: new RegExp(source, 'g'), acceptsLocalPart }));

/** nameATexampleDOTorg */
const CONCATENATED_ADDRESS = new RegExp(
  String.raw`\b(?=[\w.]{6,80}dot)[\w.]{2,40}at[a-z\d]{2,40}(?:dot${KNOWN_TLD}){1,2}\b`,
  'g',
);

function findAddressesByDomain(text: string, { pattern, acceptsLocalPart }: DomainRule): Span[] {
  return findMatches(pattern, text).flatMap((match) => {
    const localPart = readLocalPart(text, match.index);
    return localPart && acceptsLocalPart(localPart) ? [{ start: localPart.start, end: getMatchSpan(match).end }] : [];
  });
}

/** Finds email addresses. The spans can overlap. */
export function findEmailAddresses({ text }: NormalizedText): Span[] {
  return [
    ...DOMAIN_RULES.flatMap((rule) => findAddressesByDomain(text, rule)),
    ...findMatches(CONCATENATED_ADDRESS, text).map(getMatchSpan),
    ...findProviderAddresses(text),
  ];
}
