<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <meta name="bugsnag-api-key" content="__BUGSNAG_API_KEY__" />
    <meta name="bugsnag-endpoint" content="__BUGSNAG_ENDPOINT__" />
    <link rel="icon" href="/icon.svg" />
    <title>Supplier console</title>
  </head>
  <body>
    <noscript>The supplier console needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/main.jsx"></script>
  </body>
</html>
