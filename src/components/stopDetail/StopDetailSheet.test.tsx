import { fireEvent, screen } from '@testing-library/react-native';

import type { Attempt, Scan, Stop, StopDetail } from '../../store/api';
import { renderScreen, type FakeRoutes } from '../../testing';
import { buildEditableStop } from '../../testing/editorFixtures';
import {
  buildAttempt,
  buildFeedback,
  buildOfficeTask,
  buildReceipt,
  buildStopDetail,
  buildStopWithTask,
  getTimeFromNow,
  mockOfficeClock,
} from '../../testing/officeFixtures';
import { StopDetailSheet } from './StopDetailSheet';

const CONFLICT = buildAttempt({
  id: 'attempt-9',
  receipt: buildReceipt(),
  conflict_status: 'open',
  refusal_code: 'task_cancelled',
});

function renderDetail(detail: StopDetail, routes: FakeRoutes = {}) {
  const task = buildOfficeTask({ stops: [detail.stop, buildEditableStop(5, { expected_codes: ['PK-5'] })] });
  const onOpenLinkedStop = jest.fn();
  const rendered = renderScreen(
    <StopDetailSheet stop={detail.stop} task={task} onOpenLinkedStop={onOpenLinkedStop} onClose={jest.fn()} />,
    {
      role: 'dispatcher',
      http: { 'GET /office/stops/stop-1': detail, ...routes },
    },
  );
  return { ...rendered, onOpenLinkedStop };
}

function renderStop(stopFields: Partial<Stop>, attempts: Attempt[], routes?: FakeRoutes) {
  return renderDetail(buildStopDetail(buildStopWithTask(stopFields), attempts), routes);
}

function buildScan(code: string, matched: boolean): Scan {
  return { id: code, code, matched, matched_code: matched ? code : null, scanned_at: getTimeFromNow(-10) };
}

mockOfficeClock();

describe('proof', () => {
  test('a delivery shows its receiver and its times', async () => {
    renderStop({ status: 'delivered' }, [buildAttempt({ receipt: buildReceipt() })]);

    expect(await screen.findByText('J. Rivera')).toBeOnTheScreen();
    expect(screen.getByText('Signature · 10:35')).toBeOnTheScreen();
    expect(screen.getByText('5 min')).toBeOnTheScreen();
  });

  test('a signature opens in the viewer', async () => {
    renderStop({ status: 'delivered' }, [buildAttempt({ receipt: buildReceipt() })]);

    fireEvent.press(await screen.findByRole('button', { name: 'Enlarge: Signature · J. Rivera' }));

    expect(screen.getByRole('button', { name: 'Zoom in or out' })).toBeOnTheScreen();
  });

  test('a wrong code is never called verified', async () => {
    const receipt = buildReceipt({ mode: 'code', image_key: null, code: '1111', code_verified: false });
    renderStop({ status: 'delivered' }, [buildAttempt({ receipt })]);

    expect(await screen.findByText('Code did not match')).toBeOnTheScreen();
    expect(screen.queryByText(/verified/i)).toBeNull();
  });

  test('an issue shows its note and its photos', async () => {
    const feedback = buildFeedback({ note: 'Shutters down', photo_keys: ['photo-1', 'photo-2'] });
    renderStop({ status: 'failed' }, [buildAttempt({ feedback })]);

    expect(await screen.findByText('Shutters down')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Enlarge: Photo/ })).toHaveLength(2);
  });

  test('a withdrawn issue stays, marked as withdrawn', async () => {
    const feedback = buildFeedback({ withdrawn_at: getTimeFromNow(-7) });
    renderStop({ status: 'delivered' }, [buildAttempt({ receipt: buildReceipt(), feedback_reports: [feedback] })]);

    expect(await screen.findByText('Withdrawn · Failed · 10:35')).toBeOnTheScreen();
  });

  test('a scan of another stop’s package says whose it is', async () => {
    const scans = [buildScan('PK-1', true), buildScan('pk-5', false)];
    renderStop({ expected_codes: ['PK-1', 'PK-2'] }, [buildAttempt({ scans })]);

    expect(await screen.findByText('Packages · 1 of 2 scanned')).toBeOnTheScreen();
    expect(screen.getByText('Belongs to stop 5')).toBeOnTheScreen();
  });

  test('a corrected attempt keeps its proof beside the office’s outcome', async () => {
    const original = buildAttempt({ receipt: buildReceipt(), is_corrected: true });
    const correction = buildAttempt({
      id: 'attempt-2',
      arrived_at: null,
      outcome: 'failed',
      office_reason: 'Wrong stop',
    });
    renderStop({ status: 'failed', is_recorded_by_office: true }, [original, correction]);

    fireEvent.press(await screen.findByText(/Corrected by the office/));

    expect(screen.getByText('Recorded by office')).toBeOnTheScreen();
    expect(screen.getByText('J. Rivera')).toBeOnTheScreen();
  });
});

describe('a far arrival', () => {
  const attempt = buildAttempt({
    arrival_flags: ['far_from_stop'],
    arrival_distance_m: 420,
    arrival_lat: 41,
    arrival_lng: -73,
  });

  test('moves the pin to the arrival in one tap', async () => {
    const { http } = renderStop({}, [attempt], { 'PUT /office/stops/stop-1/pin': null });

    fireEvent.press(await screen.findByText('Move pin'));

    await screen.findByText('Pin moved to where the driver arrived');
    expect(http.getRequests('PUT /office/stops/stop-1/pin')[0]?.body).toEqual({ lat: 41, lng: -73 });
  });

  test('keeps its distance once the pin is there', async () => {
    renderStop({ lat: 41, lng: -73 }, [attempt]);

    expect(await screen.findByText(/Arrived 420 m from the old pin/)).toBeOnTheScreen();
    expect(screen.queryByText('Move pin')).toBeNull();
  });
});

describe('a sync conflict', () => {
  test('says what happened and what Apply does', async () => {
    renderStop({}, [CONFLICT]);

    expect(await screen.findByText('Sam Okafor sent this proof after the task was cancelled.')).toBeOnTheScreen();
    expect(screen.getByText(/Apply marks the stop as “Delivered”/)).toBeOnTheScreen();
  });

  test('is dismissed after a confirmation', async () => {
    const { http } = renderStop({}, [CONFLICT], { 'POST /office/conflicts/dismiss': null });

    fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Dismiss proof' }));

    await screen.findByText('Proof dismissed');
    expect(http.getRequests('POST /office/conflicts/dismiss')[0]?.body).toEqual({ attempt_id: 'attempt-9' });
  });

  test('cannot be applied over a delivery', async () => {
    renderStop({ status: 'delivered' }, [buildAttempt(), CONFLICT]);

    expect(await screen.findByRole('button', { name: 'Apply' })).toBeDisabled();
  });
});

test('the history opens a rescheduled copy', async () => {
  const stop = buildStopWithTask({ status: 'failed', is_current: false });
  const copy = buildStopWithTask({ id: 'stop-9' }, { id: 'task-2', ref: 'R-2050' });
  const { onOpenLinkedStop } = renderDetail({ ...buildStopDetail(stop), linked_stops: [stop, copy] });

  fireEvent.press(await screen.findByText('R-2050 · Pending'));

  expect(onOpenLinkedStop).toHaveBeenCalledWith(copy);
});

test('the dispatcher can read out the receipt code', async () => {
  renderStop({ receipt_code: '482916' }, []);

  expect(await screen.findByText('482916')).toBeOnTheScreen();
});
