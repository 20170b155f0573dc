import { getChosenAddress } from './addressMatch';

const LABEL = '18 Alder Street, Riverton 20001';

test('a house match completes what was typed', () => {
  expect(getChosenAddress('18 ald', { label: LABEL, precision: 'house' })).toBe(LABEL);
});

test.each(['18 Alder St, Apt 4', '18 Alder St, Apt 18'])('the unit in “%s” is kept', (typedText) => {
  expect(getChosenAddress(typedText, { label: LABEL, precision: 'house' })).toBe(typedText);
});

test('a street match never replaces the typed address', () => {
  expect(getChosenAddress('The Lodge, Alder St', { label: 'Alder Street', precision: 'street' })).toBe(
    'The Lodge, Alder St',
  );
});
