import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressControl, renderDriverApp, RUN_ROUTE, renderStopScreen, type DriverApp } from '../../testing/driverApp';

let app: DriverApp;

beforeEach(async () => {
  app = await renderStopScreen({ stop: { expected_codes: ['PK-1', 'PK-2'] } });
  await pressControl('Report issue');
});

function chooseOption(groupLabel: string, name: string): void {
  fireEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name }));
}

function chooseIssue(category: string, outcome: string): void {
  chooseOption('What happened?', category);
  chooseOption('What next?', outcome);
}

async function addPhoto(): Promise<void> {
  await pressControl('Add a photo');
  await pressControl('Take photo');
}

test('a report cannot be sent without a category', () => {
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  expect(screen.getByText('Choose what happened')).toBeOnTheScreen();
});

test('a report is saved with its category, outcome, note and photo', async () => {
  chooseIssue('Recipient absent', 'Failed');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Shutter down');
  await addPhoto();

  await pressControl('Send report');

  const feedback = { category: 'recipient_absent', outcome: 'failed', note: 'Shutter down' };
  expect(app.getSavedActions()).toMatchObject([{ feedback: { ...feedback, photo_keys: [expect.any(String)] } }]);
});

test('"Retry later" returns to the run, where the stop waits for its second attempt', async () => {
  chooseIssue('Recipient absent', 'Retry later');

  await pressControl('Send report');

  expect(await screen.findByText(/Attempt 2/)).toBeOnTheScreen();
});

test('a partial delivery must name the packages that were not handed over', async () => {
  chooseIssue('Damaged', 'Partial');
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  await pressControl('PK-2', 'checkbox');

  await pressControl('Send report');

  expect(app.getSavedActions()).toMatchObject([{ feedback: { undelivered_codes: ['PK-2'] } }]);
});

test('no sixth photo can be added', async () => {
  for (let photoCount = 0; photoCount < 5; photoCount += 1) await addPhoto();

  expect(screen.getByText('Photos · 5 of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
});

test('a photo can be removed', async () => {
  await addPhoto();

  await pressControl('Remove Photo 1');

  expect(screen.getByText('Photos · 0 of 5')).toBeOnTheScreen();
});

test('a changed report keeps its photo', async () => {
  chooseIssue('Refused', 'Failed');
  await addPhoto();
  await pressControl('Send report');
  await pressControl('Change');
  chooseOption('What happened?', 'Damaged');

  await pressControl('Send report');

  expect(app.getSavedActions()[1]).toMatchObject({
    feedback: { category: 'damaged', photo_keys: [expect.any(String)] },
  });
});

test('a failure that is reported from the run’s menu leads to the stop’s screen', async () => {
  await renderDriverApp({ routes: [RUN_ROUTE], prepare: (actions) => actions.goToStop('stop-1') });
  await pressControl('More actions');
  await pressControl(/^Report issue/);
  await pressControl('Address wrong', 'radio');
  await pressControl('Failed', 'radio');

  await pressControl('Send report');

  expect(screen.getByText('Record your arrival to complete this stop')).toBeOnTheScreen();
});
