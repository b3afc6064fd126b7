import { milliseconds, type Duration } from 'date-fns';
import { FakePaymentGateway, type HoldRecord } from '../dev/fakes/fake-payment-gateway';
import type { CallRoom } from '../src/features/calls/call-room';
import type { PushMessage, PushSender } from '../src/features/notifications/push-sender';
import type { Clock } from '../src/infrastructure/clock';
import type { Mailer, MailMessage } from '../src/infrastructure/mail/mailer';

/** Monday, 11:00 in Sydney. */
export const START_TIME = '2027-01-11T00:00:00.000Z';

export class TestClock implements Clock {
  private now = new Date(START_TIME);

  getNow() {
    return this.now;
  }

  setNow(now: Date | string) {
    this.now = new Date(now);
  }

  advanceTime(duration: Duration) {
    this.now = new Date(this.now.getTime() + milliseconds(duration));
  }
}

/** The in-memory counterpart of `DevCollection`. */
export class MemoryCollection<Value extends object> {
  private readonly values = new Map<string, Value>();

  async getValue(key: string) {
    return this.values.get(key);
  }

  async setValue(key: string, value: Value) {
    this.values.set(key, value);
  }

  async updateValue(key: string, computeValue: (currentValue: Value | undefined) => Value) {
    const value = computeValue(this.values.get(key));
    this.values.set(key, value);
    return value;
  }

  async listValues(filter: Partial<Value>) {
    const conditions = Object.entries(filter).filter(([, expected]) => expected !== undefined);
    return [...this.values.values()].filter((value) =>
      conditions.every(([name, expected]) => value[name as keyof Value] === expected),
    );
  }
}

/** Wraps one gateway operation. It can fail before or after `applyOperation`, or do other work in between. */
type OperationInterceptor = <Result>(idempotencyKey: string, applyOperation: () => Promise<Result>) => Promise<Result>;

export class TestPaymentGateway extends FakePaymentGateway {
  interceptOperation: OperationInterceptor | undefined;

  constructor(clock: Clock) {
    super(clock, new MemoryCollection<HoldRecord>());
  }

  /** Runs `runAction` once, after the next operation has taken effect and before its response arrives. */
  runBeforeNextResponse(runAction: () => unknown) {
    this.interceptOperation = async (_idempotencyKey, applyOperation) => {
      this.interceptOperation = undefined;
      const result = await applyOperation();
      await runAction();
      return result;
    };
  }

  /** Makes the next operation take effect and then reject. */
  loseNextResponse() {
    this.runBeforeNextResponse(() => Promise.reject(new Error('Gateway response lost')));
  }

  protected override applyOperation<Result>(
    reference: string,
    idempotencyKey: string,
    changeHold: (hold: HoldRecord) => Result,
  ) {
    const applyOperation = () => super.applyOperation(reference, idempotencyKey, changeHold);
    return this.interceptOperation ? this.interceptOperation(idempotencyKey, applyOperation) : applyOperation();
  }
}

export class TestMailer implements Mailer {
  readonly messages: MailMessage[] = [];
  isAvailable = true;

  async sendMail(message: MailMessage) {
    if (!this.isAvailable) throw new Error('SMTP delivery failed: code=ECONNECTION');
    this.messages.push(message);
  }

  listMessages(recipient: string) {
    return this.messages.filter((message) => message.to === recipient);
  }

  listSubjects(recipient: string, pattern = /./) {
    return this.listMessages(recipient)
      .map((message) => message.subject)
      .filter((subject) => pattern.test(subject));
  }

  getLatestCode(recipient: string) {
    return this.listSubjects(recipient, /^\d{6} /)
      .at(-1)!
      .slice(0, 6);
  }
}

export class TestPushSender implements PushSender {
  readonly messages: PushMessage[] = [];
  readonly unregisteredTokens = new Set<string>();

  async sendPushMessages(messages: PushMessage[]) {
    this.messages.push(...messages);
    return {
      rejectedTokens: messages
        .map((message) => message.pushToken)
        .filter((pushToken) => this.unregisteredTokens.has(pushToken)),
    };
  }
}

export const testCallRoom: CallRoom = {
  createRoom: async (requestId) => ({ roomId: `test-${requestId}` }),
  issueToken: async ({ participantId }) => ({
    iceServers: [{ urls: ['turn:127.0.0.1:3478'], username: participantId, credential: 'test-credential' }],
    iceTransportPolicy: 'relay',
  }),
};
