/** The payload of each job that runs on demand. Payloads hold ids only, never content. */
export interface JobPayloads {
  'settle-payment': { requestId: string };
  'void-hold': { attemptId: string };
  'notify-request-change': { requestId: string; change: 'created' | 'answered' | 'refunded' | 'card_declined' };
  'deliver-notification': { notificationId: string; channel: 'push' | 'email' };
  'refresh-creator-statistics': { creatorId: string };
  'send-monthly-report': { creatorId: string; month: string };
  'erase-account': { userId: string };
}

/** The cron expression, in UTC, of each scheduled job. */
export const JOB_SCHEDULES = {
  'expire-requests': '0 * * * *',
  'finalize-calls': '* * * * *',
  'renew-holds': '* * * * *',
  'reconcile-payments': '* * * * *',
  'resume-erasures': '* * * * *',
  'send-reminders': '* * * * *',
  'enqueue-monthly-reports': '20 * * * *',
  'delete-expired-credentials': '40 * * * *',
  'delete-expired-content': '30 16 * * *',
} as const;

export type ScheduledJobName = keyof typeof JOB_SCHEDULES;

export const SCHEDULED_JOB_NAMES = Object.keys(JOB_SCHEDULES) as ScheduledJobName[];
