import { act, fireEvent, screen } from '@testing-library/react-native';

import { itemUpdated } from '../../store/outbox/outboxSlice';
import { createFakeAdapters, FAKE_PHOTO_URI, FAKE_SIGNATURE_URI } from '../../testing';
import { pressControl, renderStopScreen, type DriverApp } from '../../testing/driverApp';

async function typeText(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function fillSignature(receiverName: string): Promise<void> {
  await pressControl('Signature');
  await typeText('Receiver’s name', receiverName);
  await act(async () => fireEvent.press(screen.getByTestId('signature-pad')));
}

async function saveCode(code: string): Promise<void> {
  await typeText('Receipt code', code);
  await pressControl('Save');
}

async function receiveCodeResult({ store }: DriverApp, isVerified: boolean): Promise<void> {
  const item = store.getState().outbox.items.at(-1);
  if (item?.action.type !== 'receipt') throw new Error('The last outbox item is not a receipt.');
  const action = { ...item.action, code_verified: isVerified };
  await act(async () => void store.dispatch(itemUpdated({ ...item, action })));
}

describe('signature', () => {
  test('is saved with its image and the receiver’s name', async () => {
    const app = await renderStopScreen();
    await fillSignature('Mei Chen');

    await pressControl('Save');

    expect(app.getSavedActions()).toMatchObject([{ receipt: { mode: 'signature', receiver_name: 'Mei Chen' } }]);
    expect(app.adapters.files.saveMedia).toHaveBeenCalledWith(FAKE_SIGNATURE_URI, expect.stringMatching(/\.png$/));
  });

  test('needs a name of at least 2 characters', async () => {
    const app = await renderStopScreen();
    await fillSignature('M ');

    await pressControl('Save');

    expect(screen.getByText('Enter the receiver’s name, with at least 2 characters.')).toBeOnTheScreen();
    expect(app.getSavedActions()).toEqual([]);
  });

  test('is not saved after the pad is cleared', async () => {
    const app = await renderStopScreen();
    await fillSignature('Mei Chen');
    await pressControl('Clear');

    await pressControl('Save');

    expect(screen.getByText('Ask the receiver to sign.')).toBeOnTheScreen();
    expect(app.getSavedActions()).toEqual([]);
  });

  test('takes the recipient’s name in one tap', async () => {
    await renderStopScreen();
    await pressControl('Signature');

    await pressControl('Use the name Recipient 1');

    expect(screen.getByLabelText('Receiver’s name')).toHaveDisplayValue('Recipient 1');
  });

  test('can carry a remark', async () => {
    const app = await renderStopScreen();
    await fillSignature('Mei Chen');
    await pressControl('Add a remark');
    await typeText('Remark', 'box dented');

    await pressControl('Save');

    expect(app.getSavedActions()).toMatchObject([{ receipt: { remark: 'box dented' } }]);
  });

  test('is not discarded without a question', async () => {
    await renderStopScreen();
    await fillSignature('Mei Chen');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('stays on screen when the phone cannot store it', async () => {
    const { adapters } = await renderStopScreen();
    jest.mocked(adapters.files.saveMedia).mockRejectedValue(new Error('ENOSPC'));
    await fillSignature('Mei Chen');

    await pressControl('Save');

    expect(screen.getByText(/storage|space/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('Receiver’s name')).toHaveDisplayValue('Mei Chen');
  });

  test('keeps the name when it is retaken', async () => {
    await renderStopScreen({ stop: { allowed_receipt_modes: ['signature'] } });
    await fillSignature('Mei Chen');
    await pressControl('Save');

    await pressControl('Retake');

    expect(screen.getByLabelText('Receiver’s name')).toHaveDisplayValue('Mei Chen');
  });
});

describe('photo of the slip', () => {
  test('is saved with its image', async () => {
    const app = await renderStopScreen();
    await pressControl('Photo of slip');
    await pressControl('Take photo');
    await typeText('Receiver’s name', 'Mei Chen');

    await pressControl('Save');

    expect(app.getSavedActions()).toMatchObject([{ receipt: { mode: 'photo_slip' } }]);
    expect(app.adapters.files.saveMedia).toHaveBeenCalledWith(FAKE_PHOTO_URI, expect.any(String));
  });

  test('links to the settings when the camera is denied for good', async () => {
    const { adapters } = await renderStopScreen({ adapters: createFakeAdapters({ cameraPermission: 'blocked' }) });
    await pressControl('Photo of slip');

    await pressControl('Open settings');

    expect(adapters.openSettings).toHaveBeenCalled();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });
});

describe('code', () => {
  let app: DriverApp;

  beforeEach(async () => {
    app = await renderStopScreen();
    await pressControl('Code');
  });

  test.each(['123', '123456789', '12a4'])('%s is refused', async (code) => {
    await saveCode(code);

    expect(screen.getByText('The code has 4 to 8 digits.')).toBeOnTheScreen();
  });

  test('is read from Arabic digits and without its spaces', async () => {
    await saveCode('٤٨٢ ٩١٦');

    expect(app.getSavedActions()).toMatchObject([{ receipt: { code: '482916' } }]);
  });

  test('returns to the stop once the server verifies it', async () => {
    await saveCode('482916');

    await receiveCodeResult(app, true);

    expect(await screen.findByText('Code verified')).toBeOnTheScreen();
  });

  test('stays open when the answer arrives while the driver is typing', async () => {
    await saveCode('482916');
    await typeText('Receiver’s name (optional)', 'Mei');

    await receiveCodeResult(app, true);

    expect(screen.getByLabelText('Receiver’s name (optional)')).toHaveDisplayValue('Mei');
  });

  test('can be retyped after a mismatch', async () => {
    await saveCode('111111');
    await receiveCodeResult(app, false);
    await pressControl('Retype');

    await saveCode('482916');

    expect(app.getSavedActions()).toMatchObject([{ receipt: { code: '111111' } }, { receipt: { code: '482916' } }]);
  });

  test('does not block Complete after a mismatch', async () => {
    await saveCode('111111');
    await receiveCodeResult(app, false);

    await pressControl('Keep this code');

    expect(await screen.findByRole('button', { name: 'Complete' })).toBeEnabled();
  });

  test('is not called verified when the driver does not wait for the server', async () => {
    await saveCode('482916');

    await pressControl('Don’t wait');

    expect(await screen.findByText('Code saved')).toBeOnTheScreen();
  });
});
