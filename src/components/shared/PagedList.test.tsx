import { fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { renderScreen } from '../../testing';
import { Button, PagedList, Text } from '.';

const NETWORK_ERROR = { status: null, error_code: 'network_error' };

function ReferenceList({
  items,
  error,
  header,
}: {
  items: string[];
  error?: unknown;
  header?: ReactElement;
}): ReactElement {
  return (
    <PagedList
      list={{ items, error, isLoading: false, isRefreshing: false, refresh: jest.fn() }}
      header={header}
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={<Text>No tasks</Text>}
    />
  );
}

test('a failed first load shows an error, not the empty state', async () => {
  renderScreen(<ReferenceList items={[]} error={NETWORK_ERROR} />);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('No tasks')).toBeNull();
});

test('a failed refresh keeps the rows and says that they may be out of date', async () => {
  renderScreen(<ReferenceList items={['R-2041']} error={NETWORK_ERROR} />);

  expect(await screen.findByText('R-2041')).toBeOnTheScreen();
  expect(screen.getByText(/This may be out of date/)).toBeOnTheScreen();
});

test('the header stays mounted when rows arrive', async () => {
  function LoadingList(): ReactElement {
    const [items, setItems] = useState<string[]>([]);
    return <ReferenceList items={items} header={<Button label="Load" onPress={() => setItems(['R-2041'])} />} />;
  }
  renderScreen(<LoadingList />);
  const headerButton = await screen.findByRole('button', { name: 'Load' });

  fireEvent.press(headerButton);

  await screen.findByText('R-2041');
  expect(headerButton).toBeOnTheScreen();
});
