import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const NOTIFICATION_CHANNELS = ['push', 'email'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** A group of notifications that a user switches on or off for each channel. */
const notificationTopicSchema = z.enum([
  'new_requests',
  'expiring_dms',
  'expiring_replies',
  'new_replies',
  'payments',
  'calls',
]);
export type NotificationTopic = z.output<typeof notificationTopicSchema>;

/** The app's link path that a notification opens. */
export const notificationTargetSchema = z.object({
  path: z.string().regex(/^(inbox|replies|requests\/[0-9a-f-]{36})$/),
});

const optOutSchema = z.object({ topic: notificationTopicSchema, channel: z.enum(NOTIFICATION_CHANNELS) });

/** Every topic is delivered on every channel, except for `optOuts`. */
const notificationPreferencesSchema = z.object({
  optOuts: z.array(optOutSchema).max(notificationTopicSchema.options.length * NOTIFICATION_CHANNELS.length),
});
export type NotificationPreferences = z.output<typeof notificationPreferencesSchema>;

export const getNotificationPreferencesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me/notification-preferences',
  summary: 'List the notifications that the caller has switched off',
  access: 'user',
  response: notificationPreferencesSchema,
});

export const setNotificationPreferencesEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/me/notification-preferences',
  summary: 'Replace the list of notifications that the caller has switched off',
  access: 'user',
  body: notificationPreferencesSchema,
  response: notificationPreferencesSchema,
});

export const registerPushTokenEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/me/push-token',
  summary: "Set the Expo push token of the caller's session",
  access: 'user',
  body: z.object({
    pushToken: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'This is not an Expo push token'),
  }),
});

export function isNotificationEnabled(
  preferences: NotificationPreferences,
  topic: NotificationTopic,
  channel: NotificationChannel,
): boolean {
  return !preferences.optOuts.some((optOut) => optOut.topic === topic && optOut.channel === channel);
}
