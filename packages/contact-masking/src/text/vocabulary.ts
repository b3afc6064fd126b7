import { createAlternation, createWordSet } from './patterns';

/** Grammatical words and chat abbreviations, which are never a mailbox name or part of a street name. */
export const STOP_WORDS = createWordSet(`
  a about above across after again ago all almost along already also always am an and another any anyone anything
  anytime anyway are around as asap at away bc be because been before behind being below between both btw but by can
  cannot cant can't cheers cos could cuz did didnt do does doesnt dont don't down during each either else even ever
  every everything few for from get gets go goes going gonna got gotta had haha has have he her here hers hes him his
  how i i'd i'll i'm i've if ill im in instead into is isnt it it's its ive just less lol maybe me might mine more
  most much must my near never no nor not now of off ok omg on once only onto or other our ours out over per please
  pls plz really she shes should since so some something soon still such tbh than thank thanks that thats that's the
  their them then there these they this tho those though through thru thx til till to today tomorrow tonight too u
  under until up ur us versus very via vs was wanna wasnt we we'll we're went were what when where which while who why
  with without wont would ya yeah yesterday yet you your yours
`);

/** Units and counted nouns. A number directly before one is a quantity. */
export const MEASUREMENT_UNIT = createAlternation(`
  seconds? secs? minutes? mins? hours? hrs? days? nights? weeks? wks? months? years? yrs? yo am pm times
  kms? kilomet(?:er|re)s? met(?:er|re)s? miles? mi yards? yds? foot feet ft inch(?:es)? cm mm mph kph kmh acres?
  kgs? kilos? lbs? pounds? grams? mg oz tonnes? tons? ml lit(?:er|re)s? k?cals? calories watts? bpm rpm fps [kmgt]b
  dollars? bucks cents? quid euros? rupees rs aud usd nzd cad gbp inr percent lakhs? crores? [mb]illion
  views followers subs subscribers likes streams plays downloads listeners votes people fans steps
  points pts runs goals wickets reps sets laps xp coins damage frames
`);

export const NUMBER_WORD = createAlternation(`
  (?:thir|four|fif|six|seven|eigh|nine)teen (?:twen|thir|fou?r|fif|six|seven|eigh|nine)ty
  zero one two three four five six seven eight nine ten eleven twelve hundred thousand
`);
