import { getTextAfter, getTextBefore } from '../text/context';
import { createAlternation } from '../text/patterns';
import type { Span } from '../text/span';
import { MEASUREMENT_UNIT } from '../text/vocabulary';

/**
 * What the surrounding words say a number is. An `identifier` has a label ("order no. 123"),
 * and a `statistic` has a unit ("123 views") or follows a word about scores or measurements.
 */
type NumberContext = 'phone' | 'identifier' | 'statistic' | 'unknown';

const PHONE_CUE = createAlternation(String.raw`
  call ring te?xt sms dial (?:tele)?phone fone ph tel mob(?:ile)? cell landline hotline fax whats\s?app wh?atsap+ wa
  telegram viber facetime imessage contact reach hmu bell buzz digits msg message\sme hit\sme\sup
  (?:my|our|his|her|their|new|home|work|office|mera|s)\s(?:number|numba|num|no|line)
`);
const IDENTIFIER_LABEL = createAlternation(`
  invoice inv receipt ref confirmation tracking consignment parcel ticket serial barcode isbn abn acn tfn pnr imei sku
  membership policy acct transaction txn utr uid licen[cs]e passport registration patent batch seed score
  (?<!to.)order (?<!for.|for.your.)reference (?<!app.|telegram.)id (?<!area.|country.)code
`);
/** Ordinary words that are labels only in "booking number" or "case #", and not in "for booking" or "a student". */
const AMBIGUOUS_LABEL = createAlternation('booking member claim account roll student customer model (?<!in.)case');
const STATISTIC_CUE = createAlternation(`
  scores? scored bowled lifted rank(?:ed|ing)? elo pop watts prize jackpot scorecard shot innings knocks splits? laps? reps? sets? stats figures averages? ratings? rated marks grades
  riff tabs? frets? chords? tuning pattern sequence lotto lottery powerball odds population pi ages aged sizes?
  measurements weights macros shifts? dates timestamp salary revenue worth owe costs? sold (?<!for.)prices? pages total views streams
  version firmware patch
`);
/** Words that address the reader, and so end the phrase that a statistic cue began. */
const REQUEST_WORD = createAlternation('sir madam mam bhai please pls plz kindly');

const STATISTIC_CUE_BEFORE = new RegExp(
  String.raw`\b(?:${STATISTIC_CUE}|${IDENTIFIER_LABEL}|${AMBIGUOUS_LABEL})(?: (?!${REQUEST_WORD}\b)[a-z']+){0,3}[^a-z!?]+$`,
);
const LABEL_SUFFIX = '(?: (?:number|num|no|id)| ?#)';
const LABEL_BEFORE = new RegExp(
  String.raw`(?:\b(?:${IDENTIFIER_LABEL}${LABEL_SUFFIX}?|${AMBIGUOUS_LABEL}${LABEL_SUFFIX})(?: is| was)?[ .:#-]{0,4}|\$ ?|\b(?:rs|inr)\.? ?|\b(?:1|one) in )$`,
);
const UNIT_AFTER = new RegExp(String.raw`^ ?(?!(?:am|pm|day|days|night|nights|yo)\b)${MEASUREMENT_UNIT}\b`);
const RESULT_AFTER = /^ ?(?:= ?[\d?]|equals|to (?:1|one)\b)/;
const PHONE_CUE_AFTER = new RegExp(
  String.raw`^\W{1,4}(?:(?:is|that'?s) (?:me\b|(?:my |the |our )?${PHONE_CUE}\b)|(?:call|te?xt|ring|whatsapp) (?:me|us)\b|on whatsapp)`,
);
const PHONE_CUE_BEFORE = new RegExp(
  String.raw`(?<![a-z])${PHONE_CUE}(?:[^a-z\d]{1,3}(?:me|us|him|her|them|back|on|at|is|its|it's|number|no|id|(?:the|my|our) [a-z]+|[a-z]+ on)){0,3}[^a-z\d]{0,5}$`,
);

/** Classifies the number at `span`. */
export function getNumberContext(text: string, span: Span): NumberContext {
  const textBefore = getTextBefore(text, span.start);
  const textAfter = getTextAfter(text, span.end);
  if (LABEL_BEFORE.test(textBefore)) return 'identifier';
  if (PHONE_CUE_BEFORE.test(textBefore) || PHONE_CUE_AFTER.test(textAfter)) return 'phone';
  if (UNIT_AFTER.test(textAfter) || RESULT_AFTER.test(textAfter)) return 'statistic';
  return STATISTIC_CUE_BEFORE.test(textBefore) ? 'statistic' : 'unknown';
}
