import { MINUTE_MS } from '@reach/contracts/durations';
import { measureRenders } from 'reassure';

import { advanceTime, createCachedInbox } from '../../../test/cached-inbox';

beforeEach(() => {
  // React's profiler reads `performance.now`.
  jest.useFakeTimers({ now: new Date('2027-01-11T00:00:00Z'), doNotFake: ['performance'] });
});

test('Inbox of 500 DMs: mount', async () => {
  await measureRenders(createCachedInbox().element, { scenario: () => advanceTime(0) });
});

test('Inbox of 500 DMs: mount and one countdown tick', async () => {
  await measureRenders(createCachedInbox().element, { scenario: () => advanceTime(MINUTE_MS) });
});

test('Inbox of 500 DMs: mount and one event', async () => {
  const inbox = createCachedInbox();

  await measureRenders(inbox.element, {
    beforeEach: () => inbox.updateDm(2, {}),
    scenario: () => inbox.updateDm(2, { body: null }),
  });
});
