import { MINUTE_MS, SECOND_MS } from '@reach/contracts/durations';
import { measureRenders } from 'reassure';

import { advanceTime, createCachedInbox } from '../../../test/cached-inbox';
import '../../../test/reassure-setup';

/** Runs the list's deferred updates, which React would otherwise batch with the measured one. */
function finishMount() {
  return advanceTime(SECOND_MS);
}

test('Inbox of 500 DMs: mount', async () => {
  await measureRenders(createCachedInbox().element, { scenario: finishMount });
});

test('Inbox of 500 DMs: mount and one countdown tick', async () => {
  await measureRenders(createCachedInbox().element, {
    scenario: async () => {
      await finishMount();
      await advanceTime(MINUTE_MS);
    },
  });
});

test('Inbox of 500 DMs: mount and one event', async () => {
  const inbox = createCachedInbox();

  await measureRenders(inbox.element, {
    beforeEach: () => inbox.updateDm(2, {}),
    scenario: async () => {
      await finishMount();
      await inbox.updateDm(2, { body: null });
    },
  });
});
