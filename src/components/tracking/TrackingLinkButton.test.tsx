import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { i18n } from '../../i18n';
import type { TrackingLink } from '../../store/api';
import { NETWORK_FAILURE, renderScreen } from '../../testing';
import { TrackingLinkButton } from './TrackingLinkButton';

const LINK_PATH = '/stops/:id/tracking-link';
const ACTIVE_LINK: TrackingLink = { status: 'active', url: 'https://example.com/track/first', expires_at: null };
const NEW_LINK: TrackingLink = { ...ACTIVE_LINK, url: 'https://example.com/track/second' };
const REVOKED_LINK: TrackingLink = { status: 'revoked', url: null, expires_at: null };

function openSheet(initialLink: TrackingLink) {
  let link = initialLink;
  const rendered = renderScreen(<TrackingLinkButton stopId="stop-1" />, {
    role: 'dispatcher',
    http: {
      [`GET ${LINK_PATH}`]: () => link,
      [`PUT ${LINK_PATH}`]: () => (link = NEW_LINK),
      [`POST ${LINK_PATH}/reissue`]: () => (link = NEW_LINK),
      [`DELETE ${LINK_PATH}`]: () => (link = REVOKED_LINK),
    },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Tracking link' }));
  return rendered;
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function answerConfirmation(name: string): Promise<void> {
  const button = within(await screen.findByTestId('modal-surface')).getByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('sharing issues a link and hands it to the share sheet', async () => {
  const { adapters } = openSheet({ ...REVOKED_LINK, status: 'none' });
  await pressButton('Share link');
  await screen.findByText('https://example.com/track/second');
  expect(adapters.files.shareText).toHaveBeenCalledWith(`Follow your delivery from Riverton Couriers: ${NEW_LINK.url}`);
});

test('a failed request is shown, and nothing is shared', async () => {
  const { adapters, http } = openSheet(ACTIVE_LINK);
  http.setRoutes({ [`PUT ${LINK_PATH}`]: NETWORK_FAILURE });
  await pressButton('Share link');
  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
  expect(adapters.files.shareText).not.toHaveBeenCalled();
});

test('turning the link off leaves a way to share a new one', async () => {
  openSheet(ACTIVE_LINK);
  await pressButton('Turn off');
  await answerConfirmation('Turn off');
  expect(await screen.findByRole('button', { name: 'Share a new link' })).toBeOnTheScreen();
});

test('replacing the link shows the new one', async () => {
  openSheet(ACTIVE_LINK);
  await pressButton('Replace');
  await answerConfirmation('Replace');
  expect(await screen.findByText('https://example.com/track/second')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the link', async () => {
  const { http } = openSheet(ACTIVE_LINK);
  await pressButton('Turn off');
  await answerConfirmation('Cancel');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Replace' })).toBeEnabled());
  expect(http.getRequests(`DELETE ${LINK_PATH}`)).toEqual([]);
});

test('a link shared in Arabic has no direction mark attached', async () => {
  const { adapters } = openSheet(ACTIVE_LINK);
  const shareButton = await screen.findByRole('button', { name: 'Share link' });
  await act(() => i18n.changeLanguage('ar'));

  await act(async () => fireEvent.press(shareButton));
  await waitFor(() => expect(adapters.files.shareText).toHaveBeenCalled());
  await act(() => i18n.changeLanguage('en'));

  expect(jest.mocked(adapters.files.shareText).mock.lastCall?.[0].split(' ')).toContain(NEW_LINK.url);
});
