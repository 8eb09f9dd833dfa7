<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <!-- The browser itself then refuses any request that would leave this origin. -->
    <meta http-equiv="Content-Security-Policy" content="default-src 'self' data: blob: 'unsafe-inline' 'unsafe-eval'" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <title>Arduino Learning</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        tab-size: 4;
        -webkit-text-size-adjust: 100%;
        -webkit-tap-highlight-color: transparent;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: rgb(var(--gray-2));
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      svg {
        display: block;
      }
      * {
        scrollbar-width: thin;
      }
      :focus-visible {
        outline: 2px solid rgb(var(--accent-11));
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Diese App braucht JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
