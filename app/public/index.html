<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Brassard</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fcfafb;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: '';
        width: 72px;
        height: 72px;
        margin: auto;
        border-radius: 18px;
        background: #86305f url('/app/icon-192.png') center / cover;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #171015;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Brassard needs JavaScript. Brassard a besoin de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
