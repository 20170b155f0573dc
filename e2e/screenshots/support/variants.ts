export type Variant = { name: string; colorScheme: 'light' | 'dark'; viewport: { width: number; height: number } };

const HEIGHT_BY_WIDTH = { 390: 844, 320: 640 };

function buildVariant(colorScheme: Variant['colorScheme'], width: 390 | 320): Variant {
  return { name: `${colorScheme}-${width}`, colorScheme, viewport: { width, height: HEIGHT_BY_WIDTH[width] } };
}

const ALL_VARIANTS = [
  buildVariant('light', 390),
  buildVariant('dark', 390),
  buildVariant('dark', 320),
  buildVariant('light', 320),
];

/** Returns the variants that VARIANTS names. Without it, a translation gets only the one that has the least room. */
export function getVariants(language: string): Variant[] {
  const names = process.env.VARIANTS?.split(',') ?? (language === 'en' ? undefined : ['light-320']);
  return ALL_VARIANTS.filter(({ name }) => names?.includes(name) ?? true);
}
