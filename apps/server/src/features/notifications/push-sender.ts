export interface PushMessage {
  pushToken: string;
  title: string;
  body: string;
  data: Record<string, string>;
  /** The number on the app's icon. */
  badgeCount: number;
}

export interface PushSender {
  /** Returns the tokens that the push service no longer recognizes. Rejects when the call should be retried. */
  sendPushMessages(messages: PushMessage[]): Promise<{ rejectedTokens: string[] }>;
}
