title: {fr: Jus de mangue au lait, en: Chadian mango milk}
aliases: [jus de fruit tchadien]
summary:
  fr: Mangue mixée avec du lait et de la cardamome, le « jus » épais des boutiques de N’Djamena.
  en: Mango blended with milk and cardamom, the thick “juice” of N’Djamena’s drink stalls.
type: drink
servings: 4
minutes: 10
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: glass, plating: pool, sauce: frothy orange, finish: spice}
ingredients:
  - 2 mango
  - 500 ml milk
  - 2 tbsp sugar
  - 3 cardamom | gousses | pods
  - 8 ice | en cubes | cubes
steps:
  - fr: Ouvrez la cardamome et pilez ses graines avec le sucre.
    en: Open the cardamom pods and pound the seeds with the sugar.
  - fr: Mixez avec la chair des mangues et les glaçons, jusqu’à ne plus les entendre.
    en: Blend with the mango flesh and ice until the rattling stops.
  - fr: Ajoutez le lait, faites mousser 1 min et servez tout de suite.
    en: Add the milk, froth for 1 min and serve straight away.
