export type Variant = {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
};

const HEIGHT_BY_WIDTH = { 390: 844, 320: 640 };

/** `large` is the light theme at a font scale of 200%. */
function buildVariant(style: 'light' | 'dark' | 'large', width: 390 | 320): Variant {
  return {
    name: `${style}-${width}`,
    colorScheme: style === 'dark' ? 'dark' : 'light',
    viewport: { width, height: HEIGHT_BY_WIDTH[width] },
    fontScale: style === 'large' ? 2 : 1,
  };
}

const ALL_VARIANTS = [
  buildVariant('large', 320),
  buildVariant('large', 390),
  buildVariant('light', 390),
  buildVariant('dark', 390),
  buildVariant('dark', 320),
  buildVariant('light', 320),
];

const ENGLISH_VARIANT_NAMES = ['large-390', 'light-390', 'dark-390', 'dark-320', 'light-320'];
const TRANSLATION_VARIANT_NAMES = ['light-320'];

/** Returns the variants that VARIANTS names, else the defaults for `language`. */
export function getVariants(language: string): Variant[] {
  const defaultNames = language === 'en' ? ENGLISH_VARIANT_NAMES : TRANSLATION_VARIANT_NAMES;
  const names = process.env.VARIANTS?.split(',') ?? defaultNames;
  return ALL_VARIANTS.filter(({ name }) => names.includes(name));
}
