import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { CreatorProfileChanges, OwnCreatorProfile } from '@reach/contracts/creators';
import { addDuration, MINUTE_MS } from '@reach/contracts/durations';
import type { PaidRequest } from '@reach/contracts/requests';
import type { Role, User } from '@reach/contracts/users';
import { getServerDirectory } from './server-directory';

const SAMPLE_VIDEO_PATH = 'dev/demo/sample-reply.mp4';
const FULL_WEEK_RANGES = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startMinute: 0, endMinute: 1440 }));
/** One day after the first slot, so that a booking is well within the cancellation period. */
const DEFAULT_SLOT_INDEX = 96;

/** `user` is null before sign-up. A Creator without `handle` has not completed onboarding. */
export interface Account {
  email: string;
  user: User | null;
  handle?: string;
}

export interface Seeker extends Account {
  user: User;
  paymentMethodId: string | null;
}

export interface Creator extends Account {
  user: User;
  handle: string;
}

type CardBehavior = 'approve' | 'decline' | 'timeout_once' | 'timeout_always' | 'decline_after_first';

interface UserOptions {
  email?: string;
  displayName?: string;
}

/** Letters only, because contact masking can take a run of digits for a phone number. */
function createRandomName(): string {
  return String.fromCharCode(...Array.from({ length: 8 }, () => randomInt(97, 123)));
}

/** Arranges test data through the API and the `/dev` routes of a dev server. */
export class TestApi {
  readonly apiUrl: string;
  private readonly tokensByEmail = new Map<string, string>();

  constructor(apiUrl: string) {
    this.apiUrl = apiUrl;
  }

  /** Calls `route`, such as `GET /v1/me`, as `account`. Throws unless the status is 2xx. */
  async callRoute<Result>(account: Account | null, route: string, body?: object): Promise<Result> {
    const [method, routePath] = route.split(' ');
    const response = await fetch(this.apiUrl + routePath, {
      method,
      headers: {
        'idempotency-key': randomUUID(),
        ...(account && { authorization: `Bearer ${await this.getToken(account.email)}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`Request failed: route=${route}, status=${response.status}, body=${text}`);
    return text === '' ? (undefined as Result) : JSON.parse(text);
  }

  createEmail(): string {
    return `${createRandomName()}@example.com`;
  }

  /** Returns a new session of `account`, in the form that the app keeps in secure storage. */
  async createStoredSession({ email, user, handle }: Account): Promise<string> {
    return JSON.stringify({ token: await this.createToken(email), user, hasCreatorProfile: handle !== undefined });
  }

  /** Completes sign-up only: a Seeker has no card, and a Creator has no profile. */
  async createUser(role: Role, options: UserOptions = {}): Promise<{ email: string; user: User }> {
    const { email = this.createEmail(), displayName = role === 'seeker' ? 'trailkid' : 'Mia Runs' } = options;
    const body = { role, displayName, hasAcceptedTerms: true };
    return { email, user: await this.callRoute<User>({ email, user: null }, 'POST /v1/me', body) };
  }

  /** Pass `card: null` for a Seeker without a card. */
  async createSeeker({
    card = 'approve',
    ...options
  }: UserOptions & { card?: CardBehavior | null } = {}): Promise<Seeker> {
    const account = await this.createUser('seeker', options);
    return { ...account, paymentMethodId: card && (await this.addCard(account, card)) };
  }

  async addCard(account: Account, behavior: CardBehavior): Promise<string> {
    const { id } = await this.callRoute<{ id: string }>(account, 'POST /dev/payment-methods', { behavior });
    return id;
  }

  /** With `callEnabled`, the Creator is also available all week. */
  async createCreator({ email, displayName, ...changes }: UserOptions & CreatorProfileChanges = {}): Promise<Creator> {
    const account = await this.createUser('creator', { email, displayName });
    const { handle } = await this.callRoute<OwnCreatorProfile>(account, 'POST /v1/me/creator-profile', {
      handle: changes.handle ?? `mia_${createRandomName()}`,
      category: 'athlete',
      bio: 'Marathoner and coach.',
      timeZone: 'Australia/Sydney',
      gstRegistered: false,
      payout: { accountName: 'Example Pty Ltd', bsb: '062000', accountNumber: '12345678' },
    });
    if (Object.keys(changes).length > 0) await this.callRoute(account, 'PATCH /v1/me/creator-profile', changes);
    if (changes.callEnabled) {
      await this.callRoute(account, 'PUT /v1/me/availability', { ranges: FULL_WEEK_RANGES, excludedDates: [] });
    }
    return { ...account, handle };
  }

  sendDm(seeker: Seeker, creator: Creator, body = 'How do I pace a marathon?'): Promise<PaidRequest> {
    return this.createRequest(seeker, creator, { type: 'dm', body });
  }

  /** Requires a Creator with `callEnabled`. `callStart` defaults to a slot about two days ahead. */
  async bookCall(
    seeker: Seeker,
    creator: Creator,
    options: { callStart?: string; body?: string } = {},
  ): Promise<PaidRequest> {
    const { slots } = await this.callRoute<{ slots: string[] }>(seeker, `GET /v1/creators/${creator.handle}/slots`);
    const callStart = slots[DEFAULT_SLOT_INDEX] ?? slots.at(-1);
    return this.createRequest(seeker, creator, { type: 'call', callStart, ...options });
  }

  /** Uploads the sample video as the reply, and waits until the payment is captured. */
  async answerDm(creator: Creator, requestId: string): Promise<PaidRequest> {
    const route = `POST /v1/requests/${requestId}/reply/upload-url`;
    const { videoUploadUrl } = await this.callRoute<{ videoUploadUrl: string }>(creator, route);
    const { status, body } = await this.uploadSampleVideo(videoUploadUrl);
    if (status >= 300) throw new Error(`Reply upload failed: requestId=${requestId}, status=${status}, body=${body}`);
    await this.runJobs();
    return this.getRequest(creator, requestId);
  }

  async uploadSampleVideo(url: string): Promise<{ status: number; body: string }> {
    const video = await readFile(path.join(getServerDirectory(), SAMPLE_VIDEO_PATH));
    const response = await fetch(url, { method: 'PUT', headers: { 'content-type': 'video/mp4' }, body: video });
    return { status: response.status, body: await response.text() };
  }

  getRequest(account: Account, requestId: string): Promise<PaidRequest> {
    return this.callRoute(account, `GET /v1/requests/${requestId}`);
  }

  advanceClock(advanceMs: number): Promise<void> {
    return this.changeClock({ advanceMs });
  }

  /** `now` is an ISO 8601 timestamp. The clock keeps running from it. */
  setClock(now: string): Promise<void> {
    return this.changeClock({ now });
  }

  /** Sets the clock to `minuteOffset` minutes after the booked time of `call`. */
  setCallMinute(call: PaidRequest, minuteOffset: number): Promise<void> {
    if (call.callStart === null) throw new Error(`callStart is null: requestId=${call.id}`);
    return this.setClock(addDuration(new Date(call.callStart), minuteOffset * MINUTE_MS).toISOString());
  }

  async runJobs(): Promise<void> {
    await this.callRoute(null, 'POST /dev/jobs/run');
  }

  /** Returns the newest code that was sent to `email`. */
  async readSignInCode(email: string): Promise<string> {
    const route = `GET /dev/mail?to=${encodeURIComponent(email)}`;
    const { items } = await this.callRoute<{ items: { subject: string; text: string }[] }>(null, route);
    const code = items.find(({ subject }) => subject.includes('code'))?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`No sign-in code found: email=${email}`);
    return code;
  }

  private async createRequest(
    seeker: Seeker,
    creator: Creator,
    fields: { type: 'dm' | 'call'; body?: string; callStart?: string },
  ): Promise<PaidRequest> {
    const { dmFee, callFee } = await this.callRoute<OwnCreatorProfile>(creator, 'GET /v1/me/creator-profile');
    return this.callRoute(seeker, 'POST /v1/requests', {
      ...fields,
      creatorHandle: creator.handle,
      expectedFee: fields.type === 'dm' ? dmFee : callFee,
      paymentMethodId: seeker.paymentMethodId,
    });
  }

  private async changeClock(change: { advanceMs: number } | { now: string }): Promise<void> {
    await this.callRoute(null, 'POST /dev/clock', change);
    // The change can have expired them.
    this.tokensByEmail.clear();
  }

  private async createToken(email: string): Promise<string> {
    const { token } = await this.callRoute<{ token: string }>(null, 'POST /dev/sessions', { email });
    return token;
  }

  private async getToken(email: string): Promise<string> {
    const token = this.tokensByEmail.get(email) ?? (await this.createToken(email));
    this.tokensByEmail.set(email, token);
    return token;
  }
}
