import { addCodes, MAX_CODE_COUNT, MAX_CODE_LENGTH, splitCodes } from './codeList';

test('pasted text splits at lines, tabs, commas and semicolons', () => {
  expect(splitCodes('A1\r\nB2\tC3, D4;;')).toEqual(['A1', 'B2', 'C3', 'D4']);
});

test('a printed GS1 code with spaces stays one code', () => {
  expect(splitCodes('(00) 1 0614141 123456789 7')).toHaveLength(1);
});

test('a code that would scan as a listed one is skipped', () => {
  expect(addCodes(['PK-1'], ['pk-1', 'PK-2'])).toEqual({ codes: ['PK-1', 'PK-2'] });
});

test('adding only listed codes is reported', () => {
  expect(addCodes(['PK-1'], ['PK-1']).problem).toBe('duplicate');
});

test.each([
  [MAX_CODE_LENGTH, undefined],
  [MAX_CODE_LENGTH + 1, 'too_long'],
])('a code of %i characters has the problem %s', (length, expected) => {
  expect(addCodes([], ['x'.repeat(length)]).problem).toBe(expected);
});

test.each([
  [MAX_CODE_COUNT, undefined],
  [MAX_CODE_COUNT + 1, 'too_many'],
])('%i codes have the problem %s', (length, expected) => {
  expect(
    addCodes(
      [],
      Array.from({ length }, (_, index) => `PK-${index}`),
    ).problem,
  ).toBe(expected);
});
