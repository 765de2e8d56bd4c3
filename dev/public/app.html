<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Wattmile</title>
    <link rel="icon" href="/public/icon.svg" />
    <link rel="stylesheet" href="/public/fonts.css" />
    <link rel="stylesheet" href="/public/app.css" />
    <script type="module" src="/public/loadApp.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="launch-screen">
      <img src="/public/icon.svg" alt="" width="88" height="88" />
      <p id="launch-message"></p>
    </div>
    <div id="system-bars" aria-hidden="true"></div>
  </body>
</html>
