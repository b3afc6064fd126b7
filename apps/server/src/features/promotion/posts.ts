import { APP_NAME } from '@reach/contracts/brand';
import { CURRENCY, formatPrice } from '@reach/contracts/money';
import type { ModeSettings } from './offers';

const NO_OFFER_MESSAGES = [
  `I'm on ${APP_NAME}. Save my link for when I'm taking requests:`,
  `Want to hear from me directly? I'm not taking requests right now, but this is where to find me:`,
  `One link to keep. Here's my ${APP_NAME} profile:`,
];

function listDmMessages(price: string): string[] {
  return [
    `Got a question for me? Send a DM for ${price} and I'll answer on video:`,
    `Ask me anything and get a video made just for you. It's ${price}, and you pay nothing if I don't reply within 7 days:`,
    `Don't get lost in the comments. Message me on ${APP_NAME} and get a personal video reply for ${price}:`,
  ];
}

function listCallMessages(price: string): string[] {
  return [
    `Let's talk, just you and me. Book a 15-minute video call for ${price}:`,
    `My calendar is open. Pick a time and bring your questions: 15 minutes on video for ${price}.`,
    `Some things are easier face to face. Get 15 minutes with me on ${APP_NAME} for ${price}:`,
  ];
}

function listMessages({ dmEnabled, callEnabled, dmFee, callFee }: ModeSettings): string[] {
  const dmPrice = `${formatPrice(dmFee)} ${CURRENCY}`;
  const callPrice = `${formatPrice(callFee)} ${CURRENCY}`;
  if (dmEnabled && callEnabled) {
    return [
      `Ask me anything. Get a personal video reply for ${dmPrice}, or a 15-minute call for ${callPrice}:`,
      ...listDmMessages(dmPrice),
      ...listCallMessages(callPrice),
    ];
  }
  if (dmEnabled) return listDmMessages(dmPrice);
  if (callEnabled) return listCallMessages(callPrice);
  return NO_OFFER_MESSAGES;
}

/** Each post fits in 280 characters when `profileUrl` has at most 150. */
export function generatePosts(modeSettings: ModeSettings, profileUrl: string): { text: string }[] {
  return listMessages(modeSettings).map((message) => ({ text: `${message} ${profileUrl}` }));
}
