export interface CardPageService {
  /** The URL that the payment processor's page must redirect to when it finishes. */
  returnUrl: string;
  /** Opens `url` in the system's authentication browser until it redirects to `returnUrl` or the user dismisses it. */
  openCardPage(url: string): Promise<void>;
}
