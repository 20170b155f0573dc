import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { findStringsOutsideText } from './findStringsOutsideText';

function Count({ count }: { count: number }): ReactElement {
  return <View>{count && <Text>{count}</Text>}</View>;
}

test('a number outside Text is found', () => {
  render(<Count count={0} />);
  const tree = screen.toJSON();
  // The check that follows every test would reject this tree.
  screen.unmount();

  expect(findStringsOutsideText(tree)).toEqual(['0']);
});

test('a number inside Text is allowed', () => {
  render(<Count count={2} />);

  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
});
