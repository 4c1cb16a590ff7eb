title: {fr: Soow, en: Soow}
aliases: [sow, lait caillé sucré]
summary:
  fr: Lait caillé maison, battu avec du sucre et de la muscade, à boire frais en fin de journée.
  en: Home-set soured milk, whisked with sugar and nutmeg, to drink cold at the end of the day.
type: drink
servings: 6
minutes: 70
frequency: everyday
occasions: [suhoor]
keeps: 1
advance:
  hours: 10
  fr: Mêlez le yaourt au lait tiède, à 43 °C, et laissez fermenter à couvert dans un endroit chaud jusqu’à ce qu’il prenne.
  en: Stir the yoghurt into the lukewarm milk, at 43 °C, and leave it covered in a warm place to ferment until set.
art: {vessel: calabash, plating: pool, sauce: frothy white, toppings: [], finish: spice}
ingredients:
  - 1 l milk | pasteurisé ou UHT | pasteurised or UHT
  - 1 yoghurt | pot | pot
  - 80 g sugar
  - 1 pinch nutmeg
steps:
  - fr: Vérifiez que le lait est pris et sent bon l’acidulé, puis mettez-le 1 h au réfrigérateur.
    en: Check that the milk has set and smells cleanly sour, then refrigerate it for 1 h.
  - fr: Battez-le 2 min au fouet avec le sucre, jusqu’à ce qu’il soit lisse et buvable.
    en: Whisk it with the sugar for 2 min, until smooth and drinkable.
  - fr: Râpez la muscade dessus et servez frais. Gardez le reste au réfrigérateur jusqu’au lendemain.
    en: Grate the nutmeg over it and serve cold. Keep any left in the fridge until the next day.
