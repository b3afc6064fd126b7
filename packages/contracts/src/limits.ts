import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

export const MAX_JSON_BYTES = 64 * 1024;

// Text lengths count Unicode code points.
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_BIO_LENGTH = 300;
export const MAX_DISPLAY_NAME_LENGTH = 50;

export const MAX_ACTIVE_DM_LIMIT = 500;

export const DM_LIFETIME_MS = 7 * DAY_MS;
export const CONTENT_LIFETIME_MS = 60 * DAY_MS;
export const FAILED_PAYMENT_GRACE_PERIOD_MS = 7 * DAY_MS;

export const CALL_DURATION_MS = 15 * MINUTE_MS;
export const CALL_START_GRACE_PERIOD_MS = 10 * MINUTE_MS;
export const CALL_CANCELLATION_NOTICE_MS = 24 * HOUR_MS;
