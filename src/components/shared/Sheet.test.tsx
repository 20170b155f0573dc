import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { PickerSheet, Sheet, Text } from '.';

const CITY_NAMES = ['Évry', 'Lyon', 'Metz', 'Nice', 'Pau', 'Caen', 'Lille', 'Brest', 'Dijon'];

test('dismissing a sheet with typed input asks first', async () => {
  renderScreen(
    <Sheet visible isDirty title="Decline" onClose={jest.fn()}>
      <Text>Reason</Text>
    </Sheet>,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a long picker is searched without case or accents', async () => {
  const options = CITY_NAMES.map((name) => ({ value: name, label: name }));
  renderScreen(<PickerSheet visible title="City" options={options} onSelect={jest.fn()} onClose={jest.fn()} />);

  fireEvent.changeText(await screen.findByLabelText('Search'), 'evr');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Évry');
});

test('a long picker starts with the selected option', async () => {
  const options = CITY_NAMES.map((name) => ({ value: name, label: name }));
  renderScreen(
    <PickerSheet visible title="City" options={options} value="Brest" onSelect={jest.fn()} onClose={jest.fn()} />,
  );

  const [firstOption] = await screen.findAllByRole('radio');

  expect(firstOption).toHaveAccessibleName('Brest');
});

test('an open sheet hides its screen from screen readers', async () => {
  renderScreen(
    <>
      <Text>Task list</Text>
      <Sheet visible title="Decline" onClose={jest.fn()}>
        <Text>Reason</Text>
      </Sheet>
    </>,
  );

  expect(await screen.findByText('Reason')).toBeOnTheScreen();
  expect(screen.queryByText('Task list')).toBeNull();
});
