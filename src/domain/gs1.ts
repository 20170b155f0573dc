/** The values of a GS1 barcode, keyed by application identifier (AI). */
export type Gs1Elements = ReadonlyMap<string, string>;

export const GROUP_SEPARATOR = '\u001d';
export const SSCC_AI = '00';
const GTIN_AI = '01';

/** Each pattern captures an AI and its value. A value of no predefined length ends at a group separator. */
const ELEMENT_PATTERNS = [
  /^(00)(\d{18})/,
  /^(0[1-3])(\d{14})/,
  /^(1[1-9]|3[1-6]\d\d)(\d{6})/,
  /^(20)(\d{2})/,
  /^(41\d)(\d{13})/,
  /^(10|2[12]|3[07]|9\d|(?:2[3-5]|4[02]|71)\d|(?:39|43|7[02]|8[0-2])\d\d)([!-~]+)/,
];

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits].reverse().reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return weightedSum % 10 === 0;
}

/** Restores the zeros that an 8-digit UPC-E code suppresses, giving the 12-digit UPC-A code. */
function expandUpcE(code: string): string {
  const modeDigit = code.charAt(6);
  const checkDigit = code.charAt(7);
  if (modeDigit <= '2') {
    return `${code.slice(0, 3)}${modeDigit}0000${code.slice(3, 6)}${checkDigit}`;
  }
  if (modeDigit <= '4') {
    const splitIndex = Number(modeDigit) + 1;
    return `${code.slice(0, splitIndex)}00000${code.slice(splitIndex, 6)}${checkDigit}`;
  }
  return `${code.slice(0, 6)}0000${modeDigit}${checkDigit}`;
}

/** Reads a GTIN or an SSCC written without its AI. Eight digits can be both an EAN-8 and a UPC-E code. */
function parseBareKeys(code: string): Gs1Elements[] {
  if (/^\d{18}$/.test(code)) {
    return [new Map([[SSCC_AI, code]])];
  }
  if (!/^(\d{8}|\d{12,14})$/.test(code)) {
    return [];
  }
  const gtins = /^[01]\d{7}$/.test(code) ? [code, expandUpcE(code)] : [code];
  return gtins.map((gtin) => new Map([[GTIN_AI, gtin.padStart(14, '0')]]));
}

function parseElementString(code: string): Gs1Elements | undefined {
  const elements = new Map<string, string>();
  for (let field of code.split(GROUP_SEPARATOR)) {
    while (field) {
      const [element, ai, value] = ELEMENT_PATTERNS.map((pattern) => pattern.exec(field)).find(Boolean) ?? [];
      if (!element || !ai || !value) {
        return undefined;
      }
      elements.set(ai, value);
      field = field.slice(element.length);
    }
  }
  return elements;
}

/** Rewrites the printed form, "(01)…(21)…", and a GS1 Digital Link, "https://…/01/…/21/…", as an element string. */
function toElementString(code: string): string {
  const [, path, query = ''] = /^HTTPS?:\/\/.*?(\/0[01]\/[^?#]+)(\?[^#]*)?/.exec(code) ?? [];
  if (path) {
    const pairs = [...path.matchAll(/\/(\d{2,4})\/([^/]+)/g), ...query.matchAll(/[?&](\d{2,4})=([^&]+)/g)];
    return pairs.map(([, ai, value = '']) => ai + value.padStart(ai === GTIN_AI ? 14 : 0, '0')).join(GROUP_SEPARATOR);
  }
  return code.startsWith('(') ? code.replace(/\((\d{2,4})\)/g, `${GROUP_SEPARATOR}$1`) : code;
}

function hasValidKey(elements: Gs1Elements): boolean {
  const key = elements.get(SSCC_AI) ?? elements.get(GTIN_AI);
  return key !== undefined && hasValidCheckDigit(key);
}

/** Returns every reading of `code` (upper case, without spaces) that has a valid SSCC or GTIN. */
export function parseGs1Code(code: string): Gs1Elements[] {
  const elements = parseElementString(toElementString(code));
  return [...parseBareKeys(code), ...(elements ? [elements] : [])].filter(hasValidKey);
}
