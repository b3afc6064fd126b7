import { DAY_MS, MINUTE_MS } from '@reach/contracts/durations';
import type { Role } from '@reach/contracts/users';
import type { TestCreator, TestSeeker } from '../factories';

/** Who gets the fee: nobody yet, the Creator (`delivered`), or the Seeker, before or after delivery. */
export type Outcome = 'open' | 'delivered' | 'undelivered' | 'refunded';

export interface ModelRequest {
  id: string;
  type: 'dm' | 'call';
  seeker: TestSeeker;
  creator: TestCreator;
  fee: number;
  /** A DM's expiry or a call's start. */
  dueAtMs: number;
  outcome: Outcome;
  answeredAtMs?: number;
  hasWorkingCard: boolean;
}

/** The reference model: the outcome of every acknowledged request. It shares no code with the server. */
export class Model {
  readonly requests: ModelRequest[] = [];

  listOpenRequests() {
    return this.requests.filter((request) => request.outcome === 'open');
  }

  applyDeadlines(nowMs: number) {
    this.closeRequests(({ type, dueAtMs }) => nowMs >= (type === 'dm' ? dueAtMs : dueAtMs + 10 * MINUTE_MS));
  }

  applyBlock({ seeker, creator }: ModelRequest, role: Role, nowMs: number) {
    this.closeRequests(
      (request) =>
        request.seeker === seeker &&
        request.creator === creator &&
        (role === 'creator' || isCancellable(request, nowMs)),
    );
  }

  applySeekerDeletion(seeker: TestSeeker, nowMs: number) {
    this.closeRequests(
      (request) => request.seeker === seeker && (request.type === 'dm' || isCancellable(request, nowMs)),
    );
  }

  /** No simulated Seeker plays a reply, so each reply that is under 60 days old is refunded. */
  applyCreatorDeletion(creator: TestCreator, nowMs: number) {
    this.closeRequests((request) => request.creator === creator);
    for (const request of this.requests) {
      const isPlayable = request.answeredAtMs !== undefined && nowMs < request.answeredAtMs + 60 * DAY_MS;
      if (request.creator === creator && isPlayable) applyRefund(request);
    }
  }

  private closeRequests(isAffected: (request: ModelRequest) => boolean) {
    this.listOpenRequests().filter(isAffected).forEach(applyRefund);
  }
}

export function isCancellable(request: ModelRequest, nowMs: number) {
  return request.type === 'call' && nowMs <= request.dueAtMs - DAY_MS;
}

export function applyAnswer(request: ModelRequest, nowMs: number) {
  if (request.outcome === 'open') Object.assign(request, { outcome: 'delivered', answeredAtMs: nowMs });
}

export function applyRefund(request: ModelRequest) {
  if (request.outcome === 'open') request.outcome = 'undelivered';
  if (request.outcome === 'delivered') request.outcome = 'refunded';
}
