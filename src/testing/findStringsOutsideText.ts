import type { RenderResult } from '@testing-library/react-native';

type RenderedTree = ReturnType<RenderResult['toJSON']>;

/** Lists the strings and numbers of `tree` that a browser would draw, but that React Native reports as an error. */
export function findStringsOutsideText(tree: RenderedTree | string): string[] {
  if (tree === null) return [];
  if (typeof tree === 'string') return [tree];
  if (Array.isArray(tree)) return tree.flatMap(findStringsOutsideText);
  return tree.type === 'Text' ? [] : (tree.children ?? []).flatMap(findStringsOutsideText);
}
