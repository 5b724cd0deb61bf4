<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Stayline</title>
    <link rel="icon" href="./favicon.svg" />
    <style>
      /*
       * A covered screen keeps its layout, as on a phone. Under the web navigator's display: none,
       * FlashList measures each row as 0 pixels high and mounts all of them.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
