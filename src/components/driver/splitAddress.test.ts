import { splitAddress } from './splitAddress';

test.each([
  ['18 Alder Street, Arvada, CO', '18 Alder Street', 'Arvada, CO'],
  ['12, rue de la Paix, Paris', '12, rue de la Paix', 'Paris'],
  ['شارع النيل، القاهرة', 'شارع النيل', 'القاهرة'],
  ['The Old Mill', 'The Old Mill', ''],
  ['39.8028, -105.0875', '39.8028, -105.0875', ''],
])('splits %s', (address, street, locality) => {
  expect(splitAddress(address)).toEqual({ street, locality });
});
