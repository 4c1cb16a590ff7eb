<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="description" content="Le menu de la semaine et la liste de courses, avec des recettes de toute l’Afrique.">
    <meta name="theme-color" content="#A8401C">
    <title>Calebasse</title>
    <link rel="manifest" href="/manifest.json">
    <link rel="apple-touch-icon" href="/icons/icon-192.png">
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; background: #faf4ea; }
      #root { display: flex; }
      #root:empty::before { content: "Calebasse"; margin: auto; font: 38px Georgia, serif; color: #a8401c; }
      @media (prefers-color-scheme: dark) {
        body { background: #1c1410; }
        #root:empty::before { color: #f0956a; }
      }
    </style>
  </head>
  <body>
    <noscript>Calebasse a besoin de JavaScript. Calebasse needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
