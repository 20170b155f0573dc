import { screen } from '@testing-library/react-native';

import { pressControl, renderDriverApp, RUN_ROUTE } from '../../testing/driverApp';

test('Arrive on the map opens the stop’s screen', async () => {
  await renderDriverApp({
    routes: [RUN_ROUTE, { ...RUN_ROUTE, name: 'TaskMap' }],
    prepare: (actions) => actions.goToStop('stop-1'),
  });

  await pressControl('Arrive');

  expect(await screen.findByRole('button', { name: 'Signature' })).toBeOnTheScreen();
});
