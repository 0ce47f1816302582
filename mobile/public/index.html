<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A1724" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      body {
        overflow: hidden;
        background: #f7f7fa;
      }
      /* Were the body as tall as the app, the navigator would rewrite a style sheet for each screen. */
      #root {
        position: fixed;
        inset: 0;
        display: flex;
      }
      /* As on a phone, a tap or a hold on a control selects no text. */
      button,
      [role='tab'],
      [role='radio'],
      [role='checkbox'] {
        -webkit-user-select: none;
        user-select: none;
      }
      /* As on a phone, a long word breaks rather than pushing an amount out of its row. */
      :where([dir='auto']) {
        min-width: 0;
        flex-shrink: 0;
      }
      /* Two tones, drawn inside the control, to show on any ground and within any clipped row. */
      [tabindex]:focus-visible:not(input, textarea) {
        outline: 2px solid #201c29;
        outline-offset: -2px;
      }
      [tabindex]:focus-visible:not(input, textarea)::after {
        content: '';
        position: absolute;
        inset: 0;
        border-radius: inherit;
        box-shadow: inset 0 0 0 4px #fff;
        pointer-events: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #111018;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Classbook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
