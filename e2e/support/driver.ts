import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FeedbackInput, ReceiptInput, Stop, Task } from '../../src/store/api/generated';
import { User } from './api';
import type { Coordinates } from './stops';

export type Attempt = { id: string; stop: Stop };

function getTimestamp(): string {
  return new Date().toISOString();
}

/** Does through the API what a driver's phone does. */
export class Driver extends User {
  accept(task: Task): Promise<void> {
    return this.send('POST', `/tasks/${task.id}/accept`, { client_id: randomUUID(), at: getTimestamp() });
  }

  decline(task: Task, reason: string): Promise<void> {
    return this.send('POST', `/tasks/${task.id}/decline`, { client_id: randomUUID(), at: getTimestamp(), reason });
  }

  async goToStop(stop: Stop): Promise<Attempt> {
    const id = randomUUID();
    const body = { type: 'stop_underway', task_id: stop.task_id, stop_id: stop.id, at: getTimestamp() };
    await this.send('PUT', `/events/${id}`, body);
    return { id, stop };
  }

  sendEvent({ id, stop }: Attempt, type: string, fields: object = {}): Promise<void> {
    const body = { type, task_id: stop.task_id, stop_id: stop.id, attempt_id: id, at: getTimestamp(), ...fields };
    return this.send('PUT', `/events/${randomUUID()}`, body);
  }

  /** Sets the stop underway and arrives, by default at its pin. `null` arrives with no location. */
  async arrive(stop: Stop, location?: Coordinates | null): Promise<Attempt> {
    const attempt = await this.goToStop(stop);
    await this.sendEvent(
      attempt,
      'arrived',
      location === undefined ? { lat: stop.lat, lng: stop.lng } : { ...location },
    );
    return attempt;
  }

  scan({ id, stop }: Attempt, code: string): Promise<void> {
    const matched = stop.expected_codes.includes(code);
    const ids = { task_id: stop.task_id, stop_id: stop.id, attempt_id: id };
    const body = { ...ids, code, matched, matched_code: matched ? code : null, scanned_at: getTimestamp() };
    return this.send('PUT', `/scans/${randomUUID()}`, body);
  }

  async uploadImage(): Promise<string> {
    const form = new FormData();
    form.set('client_id', randomUUID());
    form.set('file', new Blob([readFileSync(path.join(__dirname, 'signature.png'))]), 'signature.png');
    const { key } = await this.send<{ key: string }>('POST', '/media', form);
    return key;
  }

  /** By default, a signature of Grace Liu. */
  async saveReceipt(attempt: Attempt, fields: Partial<ReceiptInput> = {}): Promise<void> {
    const imageKey = fields.mode === 'code' ? null : await this.uploadImage();
    const receipt = { mode: 'signature', receiver_name: 'Grace Liu', image_key: imageKey, ...fields };
    await this.sendEvent(attempt, 'receipt', { receipt });
  }

  async deliver(stop: Stop, receipt: Partial<ReceiptInput> = {}): Promise<void> {
    const attempt = await this.arrive(stop);
    await this.saveReceipt(attempt, receipt);
    await this.sendEvent(attempt, 'completed');
  }

  async fail(stop: Stop, fields: Partial<FeedbackInput> = {}): Promise<void> {
    const attempt = await this.arrive(stop);
    const feedback = { category: 'recipient_absent', outcome: 'failed', ...fields };
    await this.sendEvent(attempt, 'feedback', { feedback });
    await this.sendEvent(attempt, 'completed');
  }

  /** `stop` is the one that is underway. `fields` can add `etas` or an earlier `at`. */
  sendPosition(stop: Stop, location: Coordinates, fields: object = {}): Promise<void> {
    const body = { task_id: stop.task_id, stop_id: stop.id, ...location, at: getTimestamp(), ...fields };
    return this.send('PUT', '/positions', body);
  }
}
