<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>QR Pay Till</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="../till/main.tsx"></script>
  </head>
  <body class="phrases">
    <div id="root"></div>
  </body>
</html>
