<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>Cuelight Bridge</title>
    <link rel="icon" href="bridge-icon.png" />
    <link rel="stylesheet" href="styles.css" />
    <script defer src="main.js"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to use the Cuelight Bridge window.</noscript>
  </body>
</html>
