import { randomUUID } from 'node:crypto';

import type { Stop } from '../../src/store/api/generated';
import type { TestCompany } from './company';

function buildTransfer(company: TestCompany): object {
  const newTask = { ref: `T-${randomUUID().slice(0, 4)}`, delivery_date: company.getDate(1) };
  return { client_id: randomUUID(), new_task: { ...newTask, driver_id: company.driver.id } };
}

/** Moves an unfinished stop to a new task for tomorrow. */
export function moveStop(company: TestCompany, stop: Stop): Promise<void> {
  const body = { ...buildTransfer(company), stop_ids: [stop.id] };
  return company.dispatcher.send('POST', `/office/tasks/${stop.task_id}/move`, body);
}

/** Copies a failed or partial stop to a new task for tomorrow. */
export function rescheduleStop(company: TestCompany, stop: Stop): Promise<void> {
  return company.dispatcher.send('POST', `/office/stops/${stop.id}/reschedule`, buildTransfer(company));
}
