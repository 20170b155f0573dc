import auth from './auth.json';
import common from './common.json';
import customer from './customer.json';
import customers from './customers.json';
import device from './device.json';
import dispatcher from './dispatcher.json';
import driver from './driver.json';
import editor from './editor.json';
import errors from './errors.json';
import imports from './imports.json';
import notifications from './notifications.json';
import people from './people.json';
import reports from './reports.json';
import settings from './settings.json';
import sync from './sync.json';

export const en = {
  auth,
  common,
  customer,
  customers,
  device,
  dispatcher,
  driver,
  editor,
  errors,
  imports,
  notifications,
  people,
  reports,
  settings,
  sync,
};
