import { screen } from '@testing-library/react-native';

import { renderScreen } from '../testing';
import { RoleTabs } from './RoleTabs';

const TAB_LABELS = /^(Tasks|Live|Reports|People|History|Deliveries|Settings)$/;

// The tab view sets state from a timer after it mounts.
jest.useFakeTimers();

test.each([
  ['admin', ['Tasks', 'Live', 'Reports', 'People', 'Settings']],
  ['dispatcher', ['Tasks', 'Live', 'Reports', 'People', 'Settings']],
  ['driver', ['Tasks', 'History', 'Settings']],
  ['customer', ['Deliveries', 'Settings']],
] as const)('the %s role gets only its own tabs', async (role, expectedLabels) => {
  renderScreen(<RoleTabs />, { role });

  const tabs = await screen.findAllByRole('button', { name: TAB_LABELS });

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});
