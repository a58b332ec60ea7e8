<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0b0c0e" />
    <title>Venue Door</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html, body, #root { height: 100%; margin: 0; background: #0b0c0e; color-scheme: dark; }
      #root { display: flex; overflow: hidden; }
    </style>
  </head>
  <body><div id="root"></div></body>
</html>
