<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /*
       * A phone keeps covered screens and inactive tabs laid out, without drawing them. In a browser
       * the stack collapses them, which loses a list's scroll position, and the tabs draw them all.
       */
      [aria-hidden='true'][style*='display: none'],
      [style*='z-index: -1']:has(> [aria-hidden='true']) {
        display: flex !important;
        content-visibility: hidden;
        pointer-events: none;
      }

      /* On a desktop, frame the app at phone size. The transform keeps modals inside the frame. */
      @media (min-width: 700px) and (pointer: fine) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: #d9dce8;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 32px;
          box-shadow: 0 12px 48px rgba(17, 24, 39, 0.25);
          transform: translateZ(0);
        }
        * {
          scrollbar-width: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
