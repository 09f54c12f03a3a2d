<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <title>Hourtide</title>
  </head>
  <body>
    <noscript>Hourtide needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
