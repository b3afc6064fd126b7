import type { CardPageResult, CardPageService } from '@reach/mobile/src/device/card-page';

const RETURN_URL = `${window.location.origin}/card-setup.html`;

/** Shows `url` in a sheet that `public/index.html` styles like the system's authentication browser. */
async function openCardPage(url: string): Promise<CardPageResult> {
  const sheet = Object.assign(document.createElement('div'), { className: 'system-sheet', role: 'dialog' });
  const header = document.createElement('header');
  const cancelButton = Object.assign(document.createElement('button'), { textContent: 'Cancel' });
  const frame = Object.assign(document.createElement('iframe'), { title: 'Card page', src: url });
  header.append(cancelButton);
  sheet.append(header, frame);
  document.body.append(sheet);

  const result = await new Promise<CardPageResult>((resolve) => {
    cancelButton.onclick = () => resolve({ type: 'dismissed' });
    frame.onload = () => {
      // `contentDocument` is null while the frame shows another origin.
      const frameUrl = frame.contentDocument?.URL;
      if (frameUrl?.startsWith(RETURN_URL)) {
        resolve({ type: 'redirected', url: frameUrl });
      }
    };
  });
  sheet.remove();
  return result;
}

export const cardPage: CardPageService = { returnUrl: RETURN_URL, openCardPage };
