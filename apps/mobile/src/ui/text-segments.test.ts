import { splitTextByRanges } from './text-segments';

test('splitTextByRanges emits each character once for unsorted, overlapping and out-of-bounds ranges', () => {
  const ranges = [
    { start: 3, end: 99 },
    { start: 1, end: 4 },
  ];

  const segments = splitTextByRanges('abcdef', ranges);

  expect(segments).toEqual([
    { text: 'a', isHighlighted: false },
    { text: 'bcd', isHighlighted: true },
    { text: 'ef', isHighlighted: true },
  ]);
});
