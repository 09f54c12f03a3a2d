<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hourtide</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="preload" as="font" crossorigin href="/fonts/Figtree-Regular.ttf" />
    <link rel="preload" as="font" crossorigin href="/fonts/Figtree-SemiBold.ttf" />
    <link rel="preload" as="font" crossorigin href="/fonts/Figtree-Bold.ttf" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
