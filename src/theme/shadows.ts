/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 2px rgba(16, 24, 40, 0.08)',
  floating: '0 3px 10px rgba(16, 24, 40, 0.22)',
  sheet: '0 -2px 16px rgba(16, 24, 40, 0.14)',
} as const;
