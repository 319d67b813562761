<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="./manifest.webmanifest" />
    <link rel="apple-touch-icon" href="./icons/180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* A drag that misses a control must not scroll, refresh, leave, zoom or select the page. */
      html {
        overscroll-behavior: none;
        touch-action: pan-x pan-y;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-user-select: none;
        user-select: none;
        background: #050508;
        color: #f8fafc;
        color-scheme: dark;
      }
      input {
        -webkit-user-select: text;
        user-select: text;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Twinlayer needs JavaScript.</noscript>
    <div id="root"></div>
    <script src="./openStorage.js" async></script>
  </body>
</html>
