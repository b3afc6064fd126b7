import { expect, test } from 'vitest';
import { createRequiredTextSchema } from './text';

const nameSchema = createRequiredTextSchema(50, 'Enter a name');

test.each([
  ['spaces', ' \n '],
  ['zero-width spaces', '\u200b \u200b'],
  ['a Hangul filler', '\u3164'],
])('required text of only %s is refused', (_description, text) => {
  expect(nameSchema.safeParse(text).error?.issues[0]?.message).toBe('Enter a name');
});

test('required text keeps the zero-width joiner of an emoji', () => {
  expect(nameSchema.parse('👩\u200d🚀')).toBe('👩\u200d🚀');
});
