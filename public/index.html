<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Hold a button, say what you spent, and it is in the trip's ledger." />
    <meta name="theme-color" content="#0b0d14" />
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icons/apple-touch-180.png" />
    <title>Voice Ledger</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0b0d14;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      @media (prefers-reduced-motion) {
        * {
          transition-duration: 0s !important;
        }
      }
      noscript {
        display: block;
        padding: 24px;
        color: #f4f6ff;
        font-family: system-ui, sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Voice Ledger needs JavaScript. Turn it on for this page, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
