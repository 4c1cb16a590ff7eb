title: {fr: Riz blanc, en: White rice}
aliases: [vary fotsy, vary maina, vary ampangoro]
summary:
  fr: Riz cuit à sec, sans sel ni gras, servi en montagne à chaque repas malgache.
  en: Rice cooked dry, with no salt or fat, heaped on the plate at every Malagasy meal.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
goes_with: [mg-ranovola]
art: {vessel: clay, plating: pool, base: rice}
ingredients:
  - 400 g rice
  - 700 ml water
steps:
  - fr: Vannez ou triez le riz, lavez-le et mettez-le dans une cocotte avec l’eau froide.
    en: Winnow or pick over the rice, wash it and put it in a heavy pot with the cold water.
  - fr: Cuisez à feu vif environ 10 min, jusqu’à ce que l’eau disparaisse sous les grains.
    en: Cook over high heat for about 10 min, until the water sinks below the grains.
  - fr: "Couvrez et laissez gonfler 15 min à feu très doux. Servez sans racler le fond : la croûte sert à faire le ranovola."
    en: "Cover and let it swell for 15 min on very low heat. Serve without scraping the bottom: the crust makes ranovola."
