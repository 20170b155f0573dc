/** In milliseconds. Reanimated skips every animation when the system asks for reduced motion. */
export const durations = { fade: 150, move: 250 } as const;
