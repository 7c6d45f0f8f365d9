<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nibwise preview</title>
    <link rel="icon" href="data:," />
    <style>
      html, body, #root { height: 100%; margin: 0; overflow: hidden; background: #111111; }
      #root { display: flex; }
      /* Phones have overlay scroll bars and no focus ring on text fields. */
      * { scrollbar-width: none; }
      input, textarea { outline: none; }
      /* A covered screen keeps its size, as on a phone; at size 0 FlashList would mount every row. */
      [aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  <!-- The closing body tag is omitted because Expo would inject the phone entry point before it. -->
</html>
