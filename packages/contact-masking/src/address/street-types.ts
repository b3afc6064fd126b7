import { createAlternation, splitWords } from '../text/patterns';
import { NAME_WORD } from './name-words';

/** After a number and a name, these words nearly always mean a street. */
const PRIMARY_TYPES = `
  street st str strt stret steet road rd raod avenue ave av avenu crescent cres cresent boulevard blvd lane ln
  terrace tce pde highway hwy parkway pkwy esplanade mews wynd marg salai cct crt ct cir cl
`;
/** Street types that are also everyday words or abbreviations. */
const AMBIGUOUS_TYPES = `
  drive dr drv place pl court close way wy parade circuit circle grove gr gve square sq trail trl gardens gdns
  rise row quay loop promenade freeway fwy expressway turnpike pike plaza alley ter terr cr esp broadway croft
  crest knoll copse brae glade hts gln bvd grn pky xing rdg cswy causeway ridgeway
`;
/** Words that end a street name only when other evidence is present. */
const RARE_TYPES = `
  walk hill park green view vale heights ridge creek glen gate chase cove crossing bend run pass path point
  track link mall market arcade approach outlook retreat vista common commons end field fields meadow meadows wharf
  yard bank strand landing hollow trace ramble circus bay valley manor mount fold garth lea
  corner cross junction summit spur reach nook dell haven orchard wood woods hills springs canyon bluff cottages
  villas estate estates downs oval boardwalk bypass concourse passage pathway paddock drove ranch farm forest mill island parkside hillside
`;

export const PRIMARY_TYPE_WEIGHT = 2;
const TYPE_WEIGHTS = new Map([
  ...splitWords(PRIMARY_TYPES).map((type) => [type, PRIMARY_TYPE_WEIGHT] as const),
  ...splitWords(AMBIGUOUS_TYPES).map((type) => [type, 1] as const),
  ...splitWords(RARE_TYPES).map((type) => [type, 0] as const),
]);
const LOOKALIKE_LETTERS = new Map(Object.entries({ 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't', $: 's', '@': 'a' }));

export const STREET_TYPE = createAlternation(PRIMARY_TYPES + AMBIGUOUS_TYPES);
export const NAMED_STREET = String.raw`(?:${NAME_WORD} ){1,2}${STREET_TYPE}\b`;

/** A street type and a following word that gives it another meaning. */
export const COMPOUND_NOUN = new RegExp(
  `^${createAlternation(String.raw`
    road\s(?:trip|game|win|loss|race|bike|run|ride|map|rage|test|shoe|work|block|crew|case|safety|rule|sign|team|record)
    (?:road|street|trail|circuit)\s(?:racing|running|cycling|riding|dance|dancing|photography|skating|hockey|session)
    street\s(?:food|art|artist|style|fight|fighter|race|party|parties|light|cred|wear|smart|performer|team|dog|cat|view|circuit)
    ct\sscan
    drive[\s-](?:thru|through|in\smovie|me|each|away|home|from)
    court\s(?:case|date|order|appearance|hearing|side|press|shot|room|session|battle|time)
    place\s(?:finish|medal|ribbon|trophy|to\s(?:be|go|eat|visit|live|start)|i\s|you\s|u\s)
    way\s(?:tie|too|to|of|more|less|better|back|out|before|ahead|street|split|trip|ticket|up|down|off)
    close\s(?:to|call|friend|mate|game|loss|win|up|one|grip|match|race|second)
    lane\s(?:highway|road|pool|change|swim)
    circuit\s(?:race|training|breaker|workout|board)
    square\s(?:met(?:er|re)|f[eo]{2}t|mile|k|kilomet(?:er|re)|inch|meal|yard|garden)
    trail\s(?:run|race|shoe|mix|ride|marathon)
    dr\.?\s(?:who|pepper|dre|seuss|strange|marten|phil|appointment|visit)
    st\.?\s(?:patrick|bernard|place)
  `)}(?:e?s)?\\b`,
);

/** Returns how strongly `word` indicates a street, or undefined if it is no street type. Accepts "r0ad" and "str33t". */
export function getStreetTypeWeight(word: string): number | undefined {
  return TYPE_WEIGHTS.get(word.replace(/[\d$@]/g, (character) => LOOKALIKE_LETTERS.get(character) ?? character));
}
