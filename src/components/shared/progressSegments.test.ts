import type { Tone } from '../../theme';
import { getProgressSegments } from './progressSegments';

test('a short task has one segment per stop, in stop order', () => {
  expect(getProgressSegments(['neutral', 'success', 'success'])).toEqual([
    { tone: 'neutral', count: 1 },
    { tone: 'success', count: 1 },
    { tone: 'success', count: 1 },
  ]);
});

test('500 stops have one segment per tone, finished stops first', () => {
  const tones: Tone[] = [...Array<Tone>(299).fill('neutral'), 'danger', ...Array<Tone>(200).fill('success')];

  expect(getProgressSegments(tones)).toEqual([
    { tone: 'success', count: 200 },
    { tone: 'danger', count: 1 },
    { tone: 'neutral', count: 299 },
  ]);
});
