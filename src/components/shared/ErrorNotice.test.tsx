import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { ErrorNotice } from '.';

test('an unknown error_code gets general words, never the technical message', () => {
  renderScreen(<ErrorNotice error={{ status: 409, error_code: 'added_later', message: 'task_id=7 is locked' }} />);

  expect(screen.getByRole('alert')).toHaveTextContent('That didn’t work. Try again.');
});
