/** `nationalNumber` excludes the trunk prefix 0. */
const TRUNK_PREFIX_PLANS = [
  { region: 'Australia', countryCode: '61', nationalNumber: String.raw`[23478]\d{8}` },
  { region: 'New Zealand', countryCode: '64', nationalNumber: String.raw`2\d{7,9}|[34679]\d{7}|(?:800|508)\d{6}` },
  { region: 'United Kingdom', countryCode: '44', nationalNumber: String.raw`[123578]\d{9}|[158]\d{8}` },
  { region: 'India', countryCode: '91', nationalNumber: String.raw`[1-9]\d{9}` },
];

const EXIT_CODE = '(?:0011|011|00)';
const NORTH_AMERICAN_NUMBER = String.raw`(?:${EXIT_CODE}?1)?[2-9]\d\d[2-9]\d{6}`;
const INDIAN_MOBILE_NUMBER = String.raw`[6-9]\d{9}`;
const SERVICE_NUMBER = String.raw`1[38]00\d{6,7}`;

const PREFIXED_NUMBER = new RegExp(
  TRUNK_PREFIX_PLANS.map((plan) => `^(?:0|${EXIT_CODE}?${plan.countryCode}0?)(?:${plan.nationalNumber})$`).join('|'),
);
const UNPREFIXED_NUMBER = new RegExp(`^(?:${NORTH_AMERICAN_NUMBER}|${INDIAN_MOBILE_NUMBER}|${SERVICE_NUMBER})$`);

const PREFIXED_GROUPING =
  /^(?:00\d{0,2} )?(?:\d\d (?:0 )?(?:\d{1,2} )?)?(?:\d{3,} ){0,3}\d{3,}$|^0\d\d \d{3} \d{3} \d\d?$/;
const UNPREFIXED_GROUPING = /^(?:\d{10,}|\d{5} \d{5}|\d{4} \d{2,3} ?\d{3,4}|(?:(?:00)?1 )?\d{3} ?\d{3} ?\d{4})$/;
const NORTH_AMERICAN_GROUPING = /^(?:1 )?\d{3} \d{3} \d{4}$/;

/** Returns whether `digits` is a complete number in a supported country. */
export function matchesNumberingPlan(digits: string): boolean {
  return PREFIXED_NUMBER.test(digits) || UNPREFIXED_NUMBER.test(digits);
}

/** Returns whether a number is complete and is grouped as phone numbers usually are. */
export function hasConventionalFormat(digits: string, groupedDigits: string): boolean {
  return (
    NORTH_AMERICAN_GROUPING.test(groupedDigits) ||
    (PREFIXED_GROUPING.test(groupedDigits) && PREFIXED_NUMBER.test(digits)) ||
    (UNPREFIXED_GROUPING.test(groupedDigits) && UNPREFIXED_NUMBER.test(digits))
  );
}
