import fc from 'fast-check';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);

const UUID = '3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b';

/** Edge cases of parsers, serializers and PostgreSQL, followed by generated ones. */
export const BAD_VALUES: unknown[] = [
  ...[undefined, null, true, [], [null], { toString: 1 }, -1, 0.5, 2 ** 31, 1e308],
  ...['', 'a\0b', 'a\ud800b', '%', "'\\_", 'constructor', 'x'.repeat(3000), '9'.repeat(30), UUID],
  ...['0000-01', '9999-12', '0000-01-01', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:45:00-23:00'],
  ...['https://example.com/\0', 'a\0@example.com', 'ExponentPushToken[\0]'],
  ...fc.sample(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), { seed: SEED, numRuns: 3 }),
  ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), { seed: SEED, numRuns: 2 }),
];

/** Well-formed cursors whose sort keys are out of range for their columns. */
const BAD_CURSORS = [
  ...[
    ['0000-01-01T00:00:00.000Z', UUID],
    ['9999-12-31T23:59:59.999Z', UUID],
    ['2027-01-01T00:00:00.000Z', '\0'],
  ],
  ...[
    ['0000-01-01', 1],
    ['2027-01-01', Number.MAX_SAFE_INTEGER],
    ['2027-01-01', 1e30],
  ],
  ...[[2 ** 31, UUID], [-(2 ** 31), UUID], [Number.MAX_SAFE_INTEGER], [1e30], ['\0'], null],
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Yields copies of `validValue` in which one property, at any depth, is replaced by one bad value. */
export function* generateMutations(validValue: unknown): Generator<unknown> {
  if (typeof validValue !== 'object' || validValue === null) return;
  for (const [key, property] of Object.entries(validValue)) {
    const replacements = [...BAD_VALUES, ...(key === 'cursor' ? BAD_CURSORS : []), ...generateMutations(property)];
    for (const replacement of replacements) yield Object.assign(structuredClone(validValue), { [key]: replacement });
  }
}

/** Returns random bytes, and copies of `validFile` that are truncated or have bytes overwritten. */
export function generateDamagedFiles(validFile: Buffer, fileCount: number) {
  const offsetArbitrary = fc.nat(validFile.length - 1);
  const fileArbitrary = fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    offsetArbitrary.map((length) => validFile.subarray(0, length)),
    {
      weight: 4,
      arbitrary: fc
        .array(fc.tuple(offsetArbitrary, fc.nat(255)), { minLength: 1 })
        .map((changes) => Object.assign(Buffer.from(validFile), Object.fromEntries(changes))),
    },
  );
  return fc.sample(fileArbitrary, { seed: SEED, numRuns: fileCount, unbiased: true });
}
