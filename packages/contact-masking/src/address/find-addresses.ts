import type { NormalizedText } from '../text/normalize-text';
import type { Span } from '../text/span';
import { findBuildingAddresses } from './building-addresses';
import { findIntersections } from './intersections';
import { findIrregularStreets } from './irregular-streets';
import { findPostBoxes } from './post-boxes';
import { findPostcodes, measureLocality } from './postcodes';
import { findReversedAddresses } from './reversed-addresses';
import { findStreetAddresses } from './street-addresses';

const DETECTORS = [
  findStreetAddresses,
  findIrregularStreets,
  findReversedAddresses,
  findBuildingAddresses,
  findIntersections,
  findPostBoxes,
];

/** Finds postal addresses. Each includes its town when a postcode follows. The spans can overlap. */
export function findAddresses(normalizedText: NormalizedText): Span[] {
  const addresses = DETECTORS.flatMap((findSpans) => findSpans(normalizedText)).map(({ start, end }) => ({
    start,
    end: end + measureLocality(normalizedText.text, end),
  }));
  return [...addresses, ...findPostcodes(normalizedText)];
}
