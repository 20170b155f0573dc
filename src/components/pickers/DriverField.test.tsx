import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { DriverField } from './DriverField';

test('"Invite a driver" closes the picker and calls onInvite', async () => {
  const onInvite = jest.fn();
  renderScreen(<DriverField value={null} onChange={jest.fn()} onInvite={onInvite} />, {
    role: 'admin',
    http: { 'GET /members': { items: [], next_cursor: null } },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Driver, Choose' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Invite a driver' }));

  expect(onInvite).toHaveBeenCalledTimes(1);
  expect(await screen.findByRole('button', { name: 'Driver, Choose' })).toBeOnTheScreen();
});
