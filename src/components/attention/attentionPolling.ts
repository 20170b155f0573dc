/** Query options for attention items. No socket message announces a stop becoming late or a driver going silent. */
export const ATTENTION_POLLING = { pollingInterval: 60_000 };
