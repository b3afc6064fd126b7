import { pathToFileURL } from 'node:url';
import { createBaseContext } from '../base-context';
import type { ServerContext } from '../context';
import { StartupError } from '../entry-point';
import { WebRtcCallRoom } from '../features/calls/webrtc-call-room';
import { createExpoPushSender } from '../features/notifications/expo-push-sender';
import type { PaymentProvider, PaymentProviderModule } from '../features/payments/payment-provider';
import { systemClock } from '../infrastructure/clock';
import { createSmtpMailer } from '../infrastructure/mail/smtp-mailer';
import type { ProductionSettings } from './production-settings';
import { addProviderTimeouts } from './provider-timeouts';

async function loadPaymentProvider(modulePath: string): Promise<PaymentProvider> {
  const providerModule: Partial<PaymentProviderModule> = await import(pathToFileURL(modulePath).href).catch(
    (error: Error) => {
      throw new StartupError(`PAYMENT_PROVIDER_MODULE cannot be loaded: ${error.message}`);
    },
  );
  if (!providerModule.createPaymentProvider) {
    throw new StartupError(`PAYMENT_PROVIDER_MODULE does not export createPaymentProvider: path=${modulePath}`);
  }
  return addProviderTimeouts(await providerModule.createPaymentProvider(process.env));
}

export async function createProductionContext(settings: ProductionSettings): Promise<ServerContext> {
  const { paymentGateway, cardTokenizer } = await loadPaymentProvider(settings.PAYMENT_PROVIDER_MODULE);
  return {
    ...createBaseContext(settings),
    clock: systemClock,
    mailer: createSmtpMailer({ smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM }),
    pushSender: createExpoPushSender({ accessToken: settings.EXPO_ACCESS_TOKEN }),
    callRoom: new WebRtcCallRoom({ turnUrls: settings.TURN_URLS, turnSecret: settings.TURN_SECRET }),
    paymentGateway,
    cardTokenizer,
  };
}
