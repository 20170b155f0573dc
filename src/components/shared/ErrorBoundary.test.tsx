import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { renderScreen } from '../../testing';
import { ErrorBoundary, Text } from '.';

afterEach(() => jest.restoreAllMocks());

test('a render error offers a way back, which remounts the screens', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function FaultyScreen(): ReactElement {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Tasks</Text>;
  }
  renderScreen(
    <ErrorBoundary>
      <FaultyScreen />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Tasks')).toBeOnTheScreen();
});
