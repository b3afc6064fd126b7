import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { test, waitUntilSettled } from './fixtures';
import { listDataLosses, LOAD_ENVIRONMENT, startLoad } from './load';

const MAX_KILL_DELAY_MS = 1000;

/** Waits for the clients' progress before each kill, so that a slow machine is not down all the time. */
async function killAtRandomMoments(load, server, killCount) {
  for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
    await load.waitForMoreDms(4);
    await delay(randomInt(MAX_KILL_DELAY_MS));
    await server.stopProcess('SIGKILL');
    await server.startProcess();
  }
}

test('50 kills at random moments under load lose no acknowledged request', async ({ deployment, expect, annotate }) => {
  const [combined, api, worker] = await Promise.all(
    ['all', 'api', 'worker'].map((role) => deployment.startServer({ ...LOAD_ENVIRONMENT, PROCESS_ROLE: role })),
  );
  const load = await startLoad(deployment, [combined, api]);

  await Promise.all([
    killAtRandomMoments(load, combined, 16),
    killAtRandomMoments(load, api, 16),
    killAtRandomMoments(load, worker, 18),
  ]);
  const acknowledgedDms = await load.stopLoad();
  await waitUntilSettled(deployment);

  await annotate(`acknowledgedDmCount=${acknowledgedDms.length}`);
  expect(await listDataLosses(deployment, api, acknowledgedDms)).toEqual([]);
});
