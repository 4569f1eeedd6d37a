export const MAX_BODY_LENGTH = 1000;
/** Applies to display names, recipient and member names, group names and template titles. */
export const MAX_NAME_LENGTH = 60;
export const MAX_TASK_TITLE_LENGTH = 120;
/** Applies to the recipients of a message and to the members of a group. */
export const MAX_RECIPIENT_COUNT = 200;
export const MAX_RECENT_COUNT = 20;
export const MAX_SEARCH_LENGTH = 200;

export const MAX_BACKUP_CONTACT_COUNT = 20_000;
export const MAX_CONTACTS_BACKUP_MB = 5;

/** Minimum interval between saving a message and its `sendAt`. */
export const MIN_SCHEDULE_LEAD_MS = 120_000;

export const MIN_SEND_DELAY_SEC = 1;
export const MAX_SEND_DELAY_SEC = 60;
export const DEFAULT_SEND_DELAY_SEC = 5;

export const MIN_LEAD_DAYS = 0;
export const MAX_LEAD_DAYS = 30;
export const DEFAULT_LEAD_DAYS = 2;
