type ImportCounts = {
  ready_count: number;
  to_check_count: number;
  to_fix_count: number;
  unconfirmed_pin_count: number;
  task_count: number;
  no_driver_task_count: number;
  taken_ref_task_count: number;
};

export type PublishBlocker = { kind: 'rowsToFix' | 'pins' | 'references' | 'drivers' | 'noStops'; count: number };

export function countKeptStops(counts: ImportCounts): number {
  return counts.ready_count + counts.to_check_count + counts.to_fix_count;
}

/** The first thing that keeps an import from being published, in the order in which the review presents them. */
export function findPublishBlocker(counts: ImportCounts): PublishBlocker | undefined {
  const blockers: PublishBlocker[] = [
    { kind: 'rowsToFix', count: counts.to_fix_count },
    { kind: 'pins', count: counts.unconfirmed_pin_count },
    { kind: 'references', count: counts.taken_ref_task_count },
    { kind: 'drivers', count: counts.no_driver_task_count },
    { kind: 'noStops', count: counts.task_count === 0 ? 1 : 0 },
  ];
  return blockers.find(({ count }) => count > 0);
}

/** A draft needs only a reference of its own and a date. */
export function canSaveDrafts(counts: ImportCounts): boolean {
  return counts.task_count > 0 && counts.taken_ref_task_count === 0;
}

/** Scales `counts` to at most `maxSegmentCount` in all. A count above zero keeps at least one segment. */
export function scaleSegmentCounts(counts: number[], maxSegmentCount: number): number[] {
  const total = counts.reduce((sum, count) => sum + count, 0);
  if (total <= maxSegmentCount) return counts;
  const scaled = counts.map((count) => Math.ceil((count * maxSegmentCount) / total));
  const excess = scaled.reduce((sum, count) => sum + count, 0) - maxSegmentCount;
  const largestIndex = counts.indexOf(Math.max(...counts));
  return scaled.map((count, index) => (index === largestIndex ? count - excess : count));
}

/** Gives a column its field. A field has one column, so the column that had it loses it. */
export function assignColumnField<Field>(
  fields: (Field | null)[],
  columnIndex: number,
  field: Field | null,
): (Field | null)[] {
  return fields.map((current, index) => {
    if (index === columnIndex) return field;
    return current === field ? null : current;
  });
}

/** Both meanings of a date such as 03/04/2027, as `YYYY-MM-DD`, or null for another form. */
export function listDateReadings(text: string): { day_first: string; month_first: string } | null {
  const [, first, second, year] = /(\d{1,2})\D+(\d{1,2})\D+(\d{4}|\d{2})/.exec(text) ?? [];
  if (!first || !second || !year) return null;
  const formatDate = (month: string, day: string) =>
    `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return { day_first: formatDate(second, first), month_first: formatDate(first, second) };
}
