import { findMatchingCode, findStopByCode } from './packageCodes';

const GS = '\u001d';
const SSCC = '106141411234567897';
const GTIN = '09506000134352';
const USPS_NUMBER = '9400111899223197428490';

test.each([
  ['another letter case and a trailing space', 'PK-88213', 'pk-88213 '],
  ['a line ending', 'PK-88213', 'PK-88213\r\n'],
  ['an AIM prefix', 'PK-88213', ']C0PK-88213'],
  ['Code 39 asterisks', 'PK-88213', '*PK-88213*'],
  ['Arabic-Indic digits', 'PK-88213', 'PK-٨٨٢١٣'],
  ['the groups of the printed text', '1Z999AA10123456784', '1Z 999 AA1 01 2345 6784'],
  ['UPC-A for EAN-13', '0050000463916', '050000463916'],
  ['GTIN-14 for EAN-13', '0050000463916', '00050000463916'],
  ['EAN-13 with an AIM prefix for UPC-A', '050000463916', ']E00050000463916'],
  ['EAN-8 for GTIN-14', '00000096385074', '96385074'],
  ['UPC-E that ends in 0 to 2', '042100005264', '04252614'],
  ['UPC-E that ends in 3', '012300000451', '01234531'],
  ['UPC-E that ends in 4', '012340000053', '01234543'],
  ['UPC-E that ends in 5 to 9', '012345000065', '01234565'],
  ['UPC-A for UPC-E', '04252614', '0042100005264'],
  ['an SSCC with an AIM prefix', SSCC, `]C100${SSCC}`],
  ['an SSCC after a group separator', SSCC, `${GS}00${SSCC}`],
  ['an SSCC with its AI alone', SSCC, `00${SSCC}`],
  ['a printed SSCC', SSCC, '(00) 1 0614141 123456789 7'],
  ['a bare SSCC for one with further elements', `(00)${SSCC}(400)PO-7`, SSCC],
  ['an SSCC after a variable-length element', SSCC, `]d2400PO-7${GS}00${SSCC}`],
  ['a GTIN with a weight, a date and a batch', GTIN, `]C101${GTIN}31030012501727011210AB12`],
  ['a serial number in another notation', `(01)${GTIN}(21)A7`, `]d201${GTIN}10L5${GS}21A7`],
  ['a GS1 Digital Link', `(01)${GTIN}(21)A7`, `https://id.example.com/01/${GTIN}/21/A7?17=270112`],
  ['a USPS number after its ZIP code', USPS_NUMBER, `]C142090210${GS}${USPS_NUMBER}`],
])('matches %s', (_description, expectedCode, scannedCode) => {
  expect(findMatchingCode(scannedCode, ['OTHER-1', expectedCode])).toBe(expectedCode);
});

test.each([
  ['the GTIN of the outer case', '050000463916', '10050000463913'],
  ['dropped zeros in a code that is no GTIN', '00123', '123'],
  ['padding of a GTIN with a wrong check digit', '050000463917', '0050000463917'],
  ['a longer code', 'PK-8821', 'PK-88213'],
  ['a shorter code', 'PK-88213', 'PK-8821'],
  ['an SSCC followed by a stray digit', SSCC, `00${SSCC}9`],
  ['another serial number', `(01)${GTIN}(21)A7`, `(01)${GTIN}(21)A8`],
  ['a bare GTIN for a serial number', `(01)${GTIN}(21)A7`, GTIN],
  ['the GTIN of the contents of a pallet', GTIN, `(00)${SSCC}(02)${GTIN}(37)20`],
  ['a batch number', 'AB12', `(01)${GTIN}(10)AB12`],
  ['an empty scan', ' ', ''],
])('does not match %s', (_description, expectedCode, scannedCode) => {
  expect(findMatchingCode(scannedCode, [expectedCode])).toBeUndefined();
});

test('prefers the identical code to an equivalent one', () => {
  expect(findMatchingCode('ab-1', ['AB-1', 'ab-1'])).toBe('ab-1');
});

test('prefers the SSCC to the GTIN of the same label', () => {
  expect(findMatchingCode(`(01)${GTIN}(00)${SSCC}`, [GTIN, SSCC])).toBe(SSCC);
});

test('finds the stop that expects a code', () => {
  const stops = [{ expected_codes: ['PK-1'] }, { expected_codes: ['PK-2', 'PK-3'] }];
  expect(findStopByCode('pk-3', stops)).toEqual({ stop: stops[1], expectedCode: 'PK-3' });
});
