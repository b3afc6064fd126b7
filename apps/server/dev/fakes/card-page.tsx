import { idParamsSchema } from '@reach/contracts/endpoint';
import { ApiError } from '@reach/contracts/errors';
import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';
import { z } from 'zod';
import { sendPage } from '../../src/infrastructure/web/send-page';
import { CARD_PAGE_PATH, type FakeCardTokenizer } from './fake-card-tokenizer';
import { cardBehaviorSchema, TEST_CARDS, type CardBehavior } from './test-cards';

function CardPage(): VNode {
  return (
    <main>
      <h1>Add a test card</h1>
      <p class="muted">This page stands in for the payment processor. No money moves.</p>
      <form method="post" class="stack">
        {Object.entries(TEST_CARDS).map(([behavior, card]) => (
          <button name="behavior" value={behavior} class={behavior === 'approve' ? undefined : 'secondary'}>
            {card.brand} {card.lastFour} · {card.description}
          </button>
        ))}
      </form>
    </main>
  );
}

/** The page is outside `/dev`, so that a phone can open it. */
export function registerCardPage(app: FastifyInstance, cardTokenizer: FakeCardTokenizer): void {
  const url = `${CARD_PAGE_PATH}/:id`;
  app.get(url, async (_request, reply) =>
    sendPage(reply, { title: 'Add a test card', content: <CardPage />, isEmbeddable: true }),
  );
  app.post<{ Params: { id: string }; Body: { behavior: CardBehavior } }>(
    url,
    { schema: { params: idParamsSchema, body: z.object({ behavior: cardBehaviorSchema }) } },
    async (request, reply) => {
      const returnUrl = await cardTokenizer.enterCard(request.params.id, request.body.behavior);
      if (!returnUrl) throw new ApiError('not_found', 'This card page is no longer available');
      return reply.redirect(returnUrl, 303);
    },
  );
}
