<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#fafafa, #121215);
      }
      #root {
        display: flex;
      }
      .loading {
        margin: auto;
        font: 14px sans-serif;
        color: light-dark(#4b5563, #a1a1aa);
      }
    </style>
  </head>
  <body>
    <noscript>The planner needs JavaScript.</noscript>
    <div id="root"><p class="loading">Opening your planner…</p></div>
    <script>
      // The browser sets these up slowly on first use, and is idle while the bundle arrives.
      setTimeout(() => {
        indexedDB.databases();
        new Intl.DateTimeFormat(navigator.language, { weekday: 'long' }).format();
      });
    </script>
  </body>
</html>
