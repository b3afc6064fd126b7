import type { Role } from '@reach/contracts/users';
import type { CardBehavior } from '../../dev/fakes/test-cards';
import type { Simulation } from './simulation';

/** The generated input of an operation. Each index wraps around its list. */
export interface OperationInput {
  seekerIndex: number;
  creatorIndex: number;
  requestIndex: number;
  role: Role;
  cardBehavior: CardBehavior;
  dayOffset: number;
  durationMs: number;
}

export type Operation = (simulation: Simulation, input: OperationInput) => Promise<void>;
