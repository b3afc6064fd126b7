import { expect, type BrowserContext, type Page } from '@playwright/test';

/** Silence has an energy of about 0, and one beep of Chromium's fake microphone exceeds this. */
const MIN_AUDIO_ENERGY = 0.001;

declare global {
  interface Window {
    latestPeerConnection: RTCPeerConnection;
    latestSignalingSocket: WebSocket;
    receivedMessages: string[];
  }
}

/** Makes each page keep its latest peer connection and signaling socket, and every signaling message it receives. */
export function instrumentPages(context: BrowserContext) {
  return context.addInitScript(() => {
    window.receivedMessages = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        window.latestPeerConnection = this;
      }
    };
    window.WebSocket = class extends WebSocket {
      constructor(url: string | URL) {
        super(url);
        if (!String(url).includes('/v1/signaling/')) return;
        window.latestSignalingSocket = this;
        this.addEventListener('message', ({ data }) => window.receivedMessages.push(data));
      }
    };
  });
}

export function getSelectedCandidatePair(page: Page) {
  return page.evaluate(async () => {
    const statistics = await window.latestPeerConnection.getStats();
    const transport = [...statistics.values()].find(({ type }) => type === 'transport');
    const pair = statistics.get(transport.selectedCandidatePairId);
    return { local: statistics.get(pair.localCandidateId), remote: statistics.get(pair.remoteCandidateId) };
  });
}

function getReceivedAudioEnergy(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const statistics = await window.latestPeerConnection.getStats();
    const audio = [...statistics.values()].find(({ type, kind }) => type === 'inbound-rtp' && kind === 'audio');
    return audio?.totalAudioEnergy ?? 0;
  });
}

/** Waits until the page has played further sound from the other party's microphone. */
export async function expectRemoteAudioToPlay(page: Page) {
  const initialEnergy = await getReceivedAudioEnergy(page);
  await expect.poll(() => getReceivedAudioEnergy(page)).toBeGreaterThan(initialEnergy + MIN_AUDIO_ENERGY);
}

/** Returns the distinct IPv4 addresses in all signaling messages that the page has received. */
export async function listReceivedAddresses(page: Page) {
  const text = await page.evaluate(() => window.receivedMessages.join('\n'));
  return [...new Set(text.match(/\b\d{1,3}(\.\d{1,3}){3}\b/g))].sort();
}
