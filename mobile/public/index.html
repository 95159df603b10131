<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark light" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #eaeef3;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
      div:has(> [data-list-cell]) {
        reading-flow: source-order;
      }
    </style>
  </head>
  <body>
    <noscript>Agent Deal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
