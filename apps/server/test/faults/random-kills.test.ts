import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { test, waitUntilSettled } from './fixtures';
import { listLosses, LOAD_ENVIRONMENT, startLoad } from './load';

const MAX_UPTIME_MS = 4000;

async function killAtRandomMoments(server, killCount) {
  for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
    await delay(randomInt(MAX_UPTIME_MS));
    await server.stopProcess('SIGKILL');
    await server.startProcess();
  }
}

test('50 kills at random moments under load lose no acknowledged request', async ({ deployment, expect, annotate }) => {
  const [combined, api, worker] = await Promise.all(
    ['all', 'api', 'worker'].map((role) => deployment.startServer({ ...LOAD_ENVIRONMENT, PROCESS_ROLE: role })),
  );
  const load = await startLoad(deployment, [combined, api]);

  await Promise.all([killAtRandomMoments(combined, 16), killAtRandomMoments(api, 16), killAtRandomMoments(worker, 18)]);
  const acknowledgedDms = await load.stopLoad();
  await waitUntilSettled(deployment);

  await annotate(`acknowledgedDmCount=${acknowledgedDms.length}`);
  expect(await listLosses(deployment, api, acknowledgedDms)).toEqual([]);
});
