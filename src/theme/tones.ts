export type Tone = 'neutral' | 'warning' | 'violet' | 'info' | 'success' | 'danger' | 'primary';

export interface ToneColors {
  /** Text and icons on `background`. */
  foreground: string;
  background: string;
  /** Progress segments, chart bars and map markers. */
  solid: string;
}

export const lightTones: Record<Tone, ToneColors> = {
  neutral: { foreground: '#475467', background: '#EAECF0', solid: '#667085' },
  warning: { foreground: '#92400E', background: '#FEF3C7', solid: '#B86200' },
  violet: { foreground: '#5B21B6', background: '#EDE9FE', solid: '#7C3AED' },
  info: { foreground: '#1D4ED8', background: '#DBEAFE', solid: '#2563EB' },
  success: { foreground: '#166534', background: '#DCFCE7', solid: '#15803D' },
  danger: { foreground: '#B42318', background: '#FEE4E2', solid: '#D92D20' },
  primary: { foreground: '#006B63', background: '#DDF5F2', solid: '#007A70' },
};

export const darkTones: Record<Tone, ToneColors> = {
  neutral: { foreground: '#C9D0DB', background: '#33334D', solid: '#667085' },
  warning: { foreground: '#FCD34D', background: '#453210', solid: '#B86200' },
  violet: { foreground: '#CDBFFD', background: '#35276B', solid: '#7C3AED' },
  info: { foreground: '#A5C8FE', background: '#1B2F63', solid: '#2563EB' },
  success: { foreground: '#86EFAC', background: '#143D27', solid: '#15803D' },
  danger: { foreground: '#FDA29B', background: '#511C1A', solid: '#D92D20' },
  primary: { foreground: '#6FDDD2', background: '#123B3C', solid: '#007A70' },
};

/** The tone of every task status and stop status, including the derived ones. */
export const statusTones = {
  draft: 'neutral',
  pending: 'neutral',
  cancelled: 'neutral',
  withdrawn: 'neutral',
  moved: 'neutral',
  assigned: 'warning',
  partial: 'warning',
  accepted: 'violet',
  arrived: 'violet',
  in_progress: 'info',
  underway: 'info',
  completed: 'success',
  delivered: 'success',
  declined: 'danger',
  failed: 'danger',
} as const satisfies Record<string, Tone>;

export type DisplayStatus = keyof typeof statusTones;
