type PreviewConfig = { apiUrl: string; mailboxUrl: string };

declare global {
  interface Window {
    /** Set by a browser test before the page loads, so that one exported build works with any ports. */
    dropslipConfig?: PreviewConfig;
  }
}

export const previewConfig: PreviewConfig = window.dropslipConfig ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  mailboxUrl: process.env.EXPO_PUBLIC_MAILBOX_URL ?? '',
};
