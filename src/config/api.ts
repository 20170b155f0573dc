export const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

/** Expo inlines the variable into the bundle. `npm run dev` sets it to this computer's address on the local network. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build, but is ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}
