<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0B1E3F" />
    <meta name="color-scheme" content="light dark" />
    <title>HVAC Certificates</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #faf9f6;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #0369a1;
        outline-offset: 1px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #081225;
        }
        :focus-visible {
          outline-color: #8fd3fb;
        }
      }
    </style>
  </head>
  <body>
    <noscript>HVAC Certificates needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
