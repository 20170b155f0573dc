/** The server's limits on text that more than one form takes, in characters. */

export const MAX_TASK_REF_LENGTH = 64;
/** A customer, a recipient or a receiver. */
export const MAX_NAME_LENGTH = 200;
/** A decline reason, an office's reason, an issue note or a receipt remark. */
export const MAX_NOTE_LENGTH = 500;
