/** A comma that ends the first part with a letter in it, so that "12, rue de la Paix" stays whole. */
const STREET_PATTERN = /^([\d\s,.-]*[^\d\s,.-][^,،]*)[,،]\s*(.*)$/s;

/** Splits a one-line address into the part that a driver looks for and the rest, which may be empty. */
export function splitAddress(address: string): { street: string; locality: string } {
  const [, street = address, locality = ''] = STREET_PATTERN.exec(address) ?? [];
  return { street, locality };
}
