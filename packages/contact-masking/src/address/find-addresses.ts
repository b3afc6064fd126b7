import type { NormalizedText } from '../text/normalize-text';
import type { Span } from '../text/span';
import { findBuildingAddresses } from './building-addresses';
import { findIntersections } from './intersections';
import { findIrregularStreets } from './irregular-streets';
import { findPostBoxes } from './post-boxes';
import { findPostcodes, measureLocality } from './postcodes';
import { findReversedAddresses } from './reversed-addresses';
import { findStreetAddresses } from './street-addresses';
import { measureTown } from './towns';

const DETECTORS = [
  findStreetAddresses,
  findIrregularStreets,
  findReversedAddresses,
  findBuildingAddresses,
  findIntersections,
  findPostBoxes,
];

/** Finds postal addresses. Each includes the town and postcode that follow it. The spans can overlap. */
export function findAddresses(normalizedText: NormalizedText): Span[] {
  const addresses = DETECTORS.flatMap((findSpans) => findSpans(normalizedText)).map(({ start, end }) => ({
    start,
    end: end + (measureLocality(normalizedText.text, end) || measureTown(normalizedText, end)),
  }));
  return [...addresses, ...findPostcodes(normalizedText)];
}
