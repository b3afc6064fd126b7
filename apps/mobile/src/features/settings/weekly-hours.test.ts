import { changeStartMinute, formatHours } from './weekly-hours';

test.each([
  [0, 15, '12:00 – 12:15\u00a0am'],
  [660, 780, '11:00\u00a0am – 1:00\u00a0pm'],
  [1320, 1440, '10:00\u00a0pm – midnight'],
])('formats the hours from minute %i to %i', (startMinute, endMinute, expectedLabel) => {
  expect(formatHours({ startMinute, endMinute })).toBe(expectedLabel);
});

test('limits the end to midnight when the start moves past it', () => {
  expect(changeStartMinute({ startMinute: 540, endMinute: 660 }, 1410)).toEqual({
    startMinute: 1410,
    endMinute: 1440,
  });
});
