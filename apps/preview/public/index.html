<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        display: flex;
        height: 100%;
        overflow: hidden;
        color-scheme: light dark;
        background: light-dark(#e4e0ec, #050408);
      }

      /* Containment makes the body the containing block of fixed elements, so that modals stay inside the column. */
      body {
        width: 100%;
        height: 100%;
        margin: auto;
        contain: strict;
        background: light-dark(#f8f7fb, #0d0b12);
        -webkit-font-smoothing: antialiased;
      }

      @media (min-width: 500px) {
        body {
          width: 390px;
          max-height: 844px;
          border-radius: 32px;
          box-shadow:
            0 0 0 1px light-dark(#cfc9dc, #2e2a3b),
            0 24px 80px rgb(109 74 255 / 18%);
        }
      }

      #root {
        display: flex;
        height: 100%;
      }

      /* A phone keeps the layout of a covered screen. Without one, a list measures empty rows and loses its position. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* A phone has overlay scroll indicators, and draws no focus ring around a text field. */
      * {
        scrollbar-width: none;
      }

      input,
      textarea {
        outline: none;
      }

      .system-sheet {
        position: fixed;
        inset: 0;
        z-index: 10000;
        display: flex;
        flex-direction: column;
        padding-top: 48px;
        background: rgb(0 0 0 / 55%);
      }

      .system-sheet header {
        border-radius: 16px 16px 0 0;
        background: light-dark(#eeebf4, #262231);
      }

      .system-sheet button {
        padding: 14px 20px;
        border: 0;
        background: none;
        color: light-dark(#5533e0, #b9a6ff);
        font:
          600 16px system-ui,
          sans-serif;
        cursor: pointer;
      }

      .system-sheet iframe {
        flex: 1;
        border: 0;
        background: Canvas;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
