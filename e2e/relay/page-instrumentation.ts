import type { BrowserContext, Page } from '@playwright/test';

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

/** Returns the distinct IPv4 addresses in all signaling messages that the page has received. */
export async function listReceivedAddresses(page: Page) {
  const text = await page.evaluate(() => window.receivedMessages.join('\n'));
  return [...new Set(text.match(/\b\d{1,3}(\.\d{1,3}){3}\b/g))].sort();
}
