import { formatPhone, getPhoneProblem, toE164 } from './phone';

test.each([
  ['(202) 555-0142', undefined],
  ['+33 6 12 34 56 78', undefined],
  ['555 01', 'too_short'],
  ['202 555 0142 99', 'too_long'],
  ['123 555 0142', 'invalid'],
  ['call reception', 'invalid'],
])('in the US, %s has the problem %s', (text, expected) => {
  expect(getPhoneProblem(text, 'US')).toBe(expected);
});

test('a national number takes the region’s prefix', () => {
  expect(toE164('06 12 34 56 78', 'FR')).toBe('+33612345678');
});

test.each([
  ['+12025550142', '(202) 555-0142'],
  ['+33612345678', '+33 6 12 34 56 78'],
])('in the US, %s reads %s', (e164, expected) => {
  expect(formatPhone(e164, 'US')).toBe(expected);
});
