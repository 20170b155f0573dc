import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, renderScreen, type FakeRequest } from '../../../testing';
import { ReportsScreen } from './ReportsScreen';

const FIGURES = {
  delivered_count: 6,
  partial_count: 0,
  failed_count: 2,
  open_count: 1,
  delivered_rate: 0.75,
  first_attempt_rate: 0.5,
  on_time_rate: null,
  median_on_site_seconds: 300,
};

function buildReport({ params }: FakeRequest) {
  return {
    totals: FIGURES,
    days: [{ ...FIGURES, date: params.end_date }],
    drivers: [{ ...FIGURES, driver: { id: 'driver-1', display_name: 'Sam Okafor', active: true } }],
    failure_reasons: [{ category: null, stop_count: 2 }],
  };
}

function renderReports(http = {}) {
  return renderScreen(ReportsScreen, { role: 'dispatcher', http: { 'GET /reports': buildReport, ...http } });
}

test('shows the figures of each driver, with a dash for a rate that has no stops', async () => {
  renderReports();
  await screen.findByText('6 of 8 delivered');
  expect(screen.root).toHaveTextContent(/Sam Okafor.*75%First attempt50%On time–On site5 min/);
});

test('a driver with no finished stop shows the open ones instead of rates', async () => {
  const figures = { ...FIGURES, delivered_count: 0, failed_count: 0, open_count: 3 };
  const drivers = [{ ...figures, driver: { id: 'driver-1', display_name: 'Sam Okafor', active: true } }];
  renderReports({ 'GET /reports': { totals: figures, days: [], drivers, failure_reasons: [] } });
  expect(await screen.findByText('3 stops still open')).toBeOnTheScreen();
});

test('names stops that were not attempted among the reasons', async () => {
  renderReports();
  expect(await screen.findByText('Not attempted')).toBeOnTheScreen();
});

test('a 30-day range has a bar for each day', async () => {
  renderReports();
  await screen.findByText('Stops per day');
  fireEvent.press(screen.getByText('30 days'));
  await waitFor(() => expect(screen.getAllByLabelText(/\d+ partial/)).toHaveLength(30));
});

test('a range without stops shows the empty state', async () => {
  renderReports({ 'GET /reports': { totals: FIGURES, days: [], drivers: [], failure_reasons: [] } });
  expect(await screen.findByText('No deliveries on these dates')).toBeOnTheScreen();
});

test('a refused export says what to do', async () => {
  renderReports({ 'GET /reports/export': createErrorResponse(422, 'export_too_large') });
  fireEvent.press(await screen.findByRole('button', { name: 'Export stops' }));
  fireEvent.press(await screen.findByText('CSV file'));
  expect(await screen.findByText(/Export it in shorter ranges/)).toBeOnTheScreen();
});
