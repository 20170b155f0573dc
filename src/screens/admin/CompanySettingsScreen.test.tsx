import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { CompanySettingsScreen } from './CompanySettingsScreen';

const SPEED_LABEL = /^Average driving speed/;

async function renderSettings(): Promise<ReturnType<typeof renderScreen>> {
  const rendered = renderScreen(CompanySettingsScreen, {
    role: 'admin',
    http: { 'GET /company/options': { time_zones: ['America/New_York'], phone_regions: ['US'] }, 'PATCH /company': {} },
  });
  await screen.findByLabelText('Company name');
  return rendered;
}

function saveSpeed(text: string): void {
  fireEvent.changeText(screen.getByLabelText(SPEED_LABEL), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('choosing miles converts the speed', async () => {
  await renderSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'Miles' }));

  expect(screen.getByLabelText(SPEED_LABEL)).toHaveDisplayValue('18.6');
});

test('a speed in mph is saved in km/h', async () => {
  const { http, isScreenOpen } = await renderSettings();
  fireEvent.press(screen.getByRole('radio', { name: 'Miles' }));

  saveSpeed('25');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(http.getRequests('PATCH /company')[0]?.body).toMatchObject({ average_speed_kmh: expect.closeTo(40.23) });
});

test('a speed can have a decimal comma', async () => {
  const { http, isScreenOpen } = await renderSettings();

  saveSpeed('32,5');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(http.getRequests('PATCH /company')[0]?.body).toMatchObject({ average_speed_kmh: 32.5 });
});

test.each(['', '4', '131', 'fast'])('the speed "%s" is refused', async (text) => {
  await renderSettings();

  saveSpeed(text);

  expect(await screen.findByText('Enter a speed from 5 to 130.')).toBeOnTheScreen();
});

test('leaving with changes asks first', async () => {
  const { goBack, isScreenOpen } = await renderSettings();
  fireEvent.changeText(screen.getByLabelText('Company name'), 'Riverton Express');

  act(goBack);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(isScreenOpen()).toBe(true);
});
