import type { Tone } from '../../theme';

export interface ProgressSegment {
  tone: Tone;
  /** The number of items that the segment stands for. */
  count: number;
}

/** Above this count, one segment per item is too narrow to see on a 320 dp screen. */
const MAX_SEGMENT_COUNT = 24;

const TONE_ORDER: Tone[] = ['success', 'primary', 'warning', 'danger', 'violet', 'info', 'neutral'];

/** Returns one segment per item, or one per tone when there are more than `MAX_SEGMENT_COUNT` items. */
export function getProgressSegments(tones: readonly Tone[]): ProgressSegment[] {
  if (tones.length <= MAX_SEGMENT_COUNT) return tones.map((tone) => ({ tone, count: 1 }));
  const segments = TONE_ORDER.map((tone) => ({ tone, count: tones.filter((itemTone) => itemTone === tone).length }));
  return segments.filter(({ count }) => count > 0);
}
