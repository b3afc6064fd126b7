import type { CardPageService } from '@reach/mobile/src/device/card-page';

const RETURN_URL = `${window.location.origin}/card-setup.html`;

/** Shows `url` in a sheet that `public/index.html` styles like the system's authentication browser. */
async function openCardPage(url: string): Promise<void> {
  const sheet = Object.assign(document.createElement('div'), { className: 'system-sheet', role: 'dialog' });
  const header = document.createElement('header');
  const cancelButton = Object.assign(document.createElement('button'), { textContent: 'Cancel' });
  const frame = Object.assign(document.createElement('iframe'), { title: 'Card page', src: url });
  header.append(cancelButton);
  sheet.append(header, frame);
  document.body.append(sheet);

  await new Promise<void>((resolve) => {
    cancelButton.onclick = () => resolve();
    frame.onload = () => {
      // `contentDocument` is null while the frame shows another origin.
      const frameUrl = frame.contentDocument?.URL;
      if (frameUrl?.startsWith(RETURN_URL)) {
        resolve();
      }
    };
  });
  sheet.remove();
}

export const cardPage: CardPageService = { returnUrl: RETURN_URL, openCardPage };
