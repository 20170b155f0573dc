import { randomUUID } from 'node:crypto';

import type { Role, StopInput, Task } from '../../src/store/api/generated';
import { sendRequest, User } from './api';
import { Driver } from './driver';
import { getInstallationUrls } from './installation';
import { buildDefaultStop } from './stops';

const MILLISECONDS_PER_DAY = 86_400_000;

type TaskOptions = {
  ref?: string;
  date?: string;
  driver?: User | null;
  /** A number of default stops, or the fields in which each stop differs from the default. */
  stops?: number | StopInput[];
  publish?: boolean;
};

/** Returns a zone in which it is about noon, so that the date cannot change during a test. */
function getMiddayTimeZone(): string {
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** A company of the test's own, with a member of each role. `customer` is linked to the record `customerId`. */
export class TestCompany {
  admin!: User;
  dispatcher!: User;
  driver!: Driver;
  customer!: User;
  customerId!: string;
  private taskCount = 0;

  private constructor(
    readonly id: string,
    readonly timeZone: string,
  ) {}

  static async create(name = 'Riverton Couriers'): Promise<TestCompany> {
    const timeZone = getMiddayTimeZone();
    const columns = { name, time_zone: timeZone, phone_region: 'US' };
    const { id } = await sendRequest<{ id: string }>('POST', `${getInstallationUrls().tools}/companies`, columns);
    const company = new TestCompany(id, timeZone);
    company.admin = await company.addMember('admin', 'Ada Nolan');
    company.dispatcher = await company.addMember('dispatcher', 'Dana Reyes');
    company.driver = await company.addDriver('Sam Okafor');
    company.customerId = await company.addCustomer('Corner Pharmacy');
    company.customer = await company.addMember('customer', 'Mei Chen', { customerId: company.customerId });
    return company;
  }

  /** Returns the company's date, `dayOffset` days from today, as YYYY-MM-DD. */
  getDate(dayOffset = 0): string {
    const time = new Date(Date.now() + dayOffset * MILLISECONDS_PER_DAY);
    return time.toLocaleDateString('en-CA', { timeZone: this.timeZone });
  }

  async addMember(role: Role, name: string, options: { email?: string; customerId?: string } = {}): Promise<User> {
    const email = options.email ?? createEmailAddress();
    const columns = { company_id: this.id, role, display_name: name, email, customer_id: options.customerId };
    const url = `${getInstallationUrls().tools}/members`;
    const { id, token } = await sendRequest<{ id: string; token: string }>('POST', url, columns);
    return new User(id, name, email, token);
  }

  async addDriver(name: string): Promise<Driver> {
    const { id, email, token } = await this.addMember('driver', name);
    return new Driver(id, name, email, token);
  }

  async addCustomer(name: string, fields: { phone?: string; email?: string; account_number?: string } = {}) {
    const { id } = await this.dispatcher.send<{ id: string }>('POST', '/customers', { name, ...fields });
    return id;
  }

  /** By default, publishes T-101 (then T-102, and so on) for today and `driver`, with one stop for `customerId`. */
  createTask({ ref, date, driver = this.driver, stops = 1, publish = true }: TaskOptions = {}): Promise<Task> {
    this.taskCount += 1;
    const overrides = typeof stops === 'number' ? Array.from({ length: stops }, () => ({})) : stops;
    return this.dispatcher.send('POST', '/tasks', {
      client_id: randomUUID(),
      ref: ref ?? `T-${100 + this.taskCount}`,
      delivery_date: date ?? this.getDate(),
      driver_id: driver?.id,
      stops: overrides.map((fields, index) => ({
        ...buildDefaultStop(index),
        customer_id: this.customerId,
        ...fields,
      })),
      publish,
    });
  }

  async createAcceptedTask(options: TaskOptions & { driver?: Driver } = {}): Promise<Task> {
    const task = await this.createTask(options);
    await (options.driver ?? this.driver).accept(task);
    return task;
  }

  getTask(task: { id: string }): Promise<Task> {
    return this.dispatcher.send('GET', `/tasks/${task.id}`);
  }
}
