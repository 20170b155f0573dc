import type { ImportCounts, ImportDetail, ImportStop, ImportTask } from '../store/api';

export const IMPORT_ID = 'import-1';

type ImportOverrides = Partial<Omit<ImportDetail, 'counts'>> & { counts?: Partial<ImportCounts> };

/** An import of three stops in one task, ready to publish. */
export function buildImport({ counts, ...overrides }: ImportOverrides = {}): ImportDetail {
  return {
    id: IMPORT_ID,
    file_name: 'monday.csv',
    status: 'in_review',
    created_at: '2027-01-12T15:00:00Z',
    created_task_count: 0,
    created_stop_count: 0,
    created_customer_count: 0,
    first_delivery_date: null,
    error_code: null,
    error_row_number: null,
    sheet_name: null,
    sheet_names: [],
    columns: [
      { header: 'Street', sample_value: '12 Birch Street', field: 'address' },
      { header: 'Gate', sample_value: 'Side door', field: null },
    ],
    grouping: 'none',
    groupings: ['none'],
    date_order: null,
    default_date: null,
    default_receipt_modes: [],
    shipper: null,
    questions: [],
    ambiguous_date: null,
    earlier_upload: null,
    ...overrides,
    counts: {
      total_count: 3,
      checked_count: 3,
      ready_count: 3,
      to_check_count: 0,
      to_fix_count: 0,
      skipped_count: 0,
      invalid_count: 0,
      unconfirmed_pin_count: 0,
      task_count: 1,
      no_driver_task_count: 0,
      taken_ref_task_count: 0,
      ...counts,
    },
  };
}

export function buildImportStop(overrides: Partial<ImportStop> = {}): ImportStop {
  return {
    row_number: 14,
    state: 'ready',
    skip_reason: null,
    values: {
      task_ref: '',
      delivery_date: '',
      order_reference: '',
      customer_name: 'Oak Hardware',
      account_number: '',
      recipient_name: '',
      recipient_email: '',
      contact_phone: '555 01',
      address: '12 Birch Street',
      expected_codes: '',
      receipt_modes: '',
      window: '',
      window_start: '',
      window_end: '',
      notes: '',
    },
    errors: [],
    duplicate_code: null,
    duplicate_row_number: null,
    pin_status: 'confirmed',
    lat: 41.5,
    lng: -72.5,
    precision: 'house',
    match_label: '12 Birch Street, Millbrook',
    task_id: 'task-1',
    task_ref: 'N-7',
    delivery_date: '2099-01-12',
    ...overrides,
  };
}

export const INVALID_PHONE_STOP = buildImportStop({
  state: 'to_fix',
  errors: [
    { row_number: 14, field: 'contact_phone', column_name: 'Phone', cell_value: '555 01', error_code: 'invalid_phone' },
  ],
});

export function buildImportTask(overrides: Partial<ImportTask> = {}): ImportTask {
  return {
    id: 'task-1',
    ref: 'N-7',
    delivery_date: '2099-01-12',
    driver: { id: 'driver-1', display_name: 'Sam Okafor', active: true },
    unmatched_drivers: [],
    stop_count: 3,
    is_ref_taken: false,
    needs_driver: false,
    ...overrides,
  };
}

export function buildPage<Item>(...items: Item[]): { items: Item[]; next_cursor: null } {
  return { items, next_cursor: null };
}
