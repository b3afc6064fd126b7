import { Expo, type ExpoClientOptions, type ExpoPushMessage, type ExpoPushTicket } from 'expo-server-sdk';
import type { PushMessage, PushSender } from './push-sender';

function toExpoMessage({ pushToken, badgeCount, ...content }: PushMessage): ExpoPushMessage {
  return { ...content, to: pushToken, badge: badgeCount, sound: 'default', priority: 'high', channelId: 'default' };
}

function getTicketCode(ticket: ExpoPushTicket): string {
  return ticket.status === 'ok' ? 'ok' : (ticket.details?.error ?? 'UnknownError');
}

/** Sends through Expo's push service. The SDK retries a 429 response twice before it rejects. */
export function createExpoPushSender(options: Partial<ExpoClientOptions>): PushSender {
  const expo = new Expo(options);
  return {
    async sendPushMessages(messages) {
      const ticketCodes: string[] = [];
      for (const chunk of expo.chunkPushNotifications(messages.map(toExpoMessage))) {
        const tickets = await expo.sendPushNotificationsAsync(chunk);
        ticketCodes.push(...tickets.map(getTicketCode));
      }

      // After a partial success, a retry would repeat the message on the devices that received it.
      if (!ticketCodes.includes('ok') && ticketCodes.some((code) => code !== 'DeviceNotRegistered')) {
        throw new Error(`Expo accepted no push message: ticketCodes=${ticketCodes.join(',')}`);
      }
      const rejectedMessages = messages.filter((_message, index) => ticketCodes[index] === 'DeviceNotRegistered');
      return { rejectedTokens: rejectedMessages.map((message) => message.pushToken) };
    },
  };
}
