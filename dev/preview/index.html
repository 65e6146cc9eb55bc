<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dukanike preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Dukanike" src="./phone.html"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./panel.tsx"></script>
  </body>
</html>
