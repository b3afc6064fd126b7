// Entry point: the dev server with the production CallRoom.
import { createDevContext } from '../../apps/server/dev/dev-context';
import { startDevServer } from '../../apps/server/dev/dev-server';
import { readDevSettings } from '../../apps/server/dev/dev-settings';
import { WebRtcCallRoom } from '../../apps/server/src/features/calls/webrtc-call-room';

const callRoom = new WebRtcCallRoom({ turnUrls: [process.env.TURN_URLS!], turnSecret: process.env.TURN_SECRET! });
const context = await createDevContext(readDevSettings(process.env));
const { port } = await startDevServer({ ...context, callRoom });
console.log(`API ready at http://127.0.0.1:${port}`);
