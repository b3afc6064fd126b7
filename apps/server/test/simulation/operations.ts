import { defineCheckout, deleteAccount } from './checkout-operations';
import type { ModelRequest } from './model';
import type { Operation, OperationInput } from './operation-types';
import {
  answerAndDeclineDm,
  answerDm,
  attendCall,
  blockOtherParty,
  cancelCall,
  declineRequest,
  payWithAnotherCard,
  refundRequest,
} from './request-actions';
import type { Simulation } from './simulation';

type RequestAction = (simulation: Simulation, request: ModelRequest, input: OperationInput) => Promise<void>;

/** Applies `runAction` to a recent request of `type`, or of either type. Without one, the operation is a checkout. */
function defineRequestOperation(runAction: RequestAction, type?: ModelRequest['type']): Operation {
  return (simulation, input) => {
    const { model, seekers, creators } = simulation;
    const candidates = model.requests
      .filter((request) => seekers.includes(request.seeker) && creators.includes(request.creator))
      .filter((request) => !type || request.type === type)
      .reverse();
    if (candidates.length === 0) return defineCheckout(type ?? 'dm', 1)(simulation, input);
    return runAction(simulation, candidates[input.requestIndex % candidates.length], input);
  };
}

/** Each operation with its relative frequency. */
export const OPERATIONS: Record<string, { weight: number; runOperation: Operation }> = {
  sendDm: { weight: 16, runOperation: defineCheckout('dm', 1) },
  sendConcurrentDms: { weight: 2, runOperation: defineCheckout('dm', 3) },
  bookCall: { weight: 9, runOperation: defineCheckout('call', 1) },
  bookSlotConcurrently: { weight: 2, runOperation: defineCheckout('call', 3) },
  answerDm: { weight: 11, runOperation: defineRequestOperation(answerDm, 'dm') },
  answerAndDeclineDm: { weight: 2, runOperation: defineRequestOperation(answerAndDeclineDm, 'dm') },
  attendCall: { weight: 5, runOperation: defineRequestOperation(attendCall, 'call') },
  cancelCall: { weight: 6, runOperation: defineRequestOperation(cancelCall, 'call') },
  declineRequest: { weight: 8, runOperation: defineRequestOperation(declineRequest) },
  refundRequest: { weight: 10, runOperation: defineRequestOperation(refundRequest) },
  payWithAnotherCard: { weight: 6, runOperation: defineRequestOperation(payWithAnotherCard) },
  blockOtherParty: { weight: 2, runOperation: defineRequestOperation(blockOtherParty) },
  deleteAccount: { weight: 1, runOperation: deleteAccount },
  advanceClock: { weight: 14, runOperation: async (simulation, input) => simulation.advanceClock(input.durationMs) },
  runScheduledJobs: { weight: 6, runOperation: (simulation) => simulation.runScheduledJobs() },
};
