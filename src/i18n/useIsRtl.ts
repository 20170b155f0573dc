import { createContext, useContext } from 'react';

/** Every text and icon reads the direction, and a context costs less than an i18next subscription for each. */
export const RtlContext = createContext(false);

/** True while the app's language is written right to left. */
export function useIsRtl(): boolean {
  return useContext(RtlContext);
}
