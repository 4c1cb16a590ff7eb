title: {fr: Petits pois à la viande, en: Peas with lamb}
summary:
  fr: Petits pois mijotés avec du mouton et beaucoup d’oignons, un dîner courant du ramadan.
  en: Peas simmered with lamb and plenty of onions, a common Ramadan dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [sn-sauce-kaani]
starch: {side: sn-pain, dish: {fr: Petits pois à la viande, en: Peas with lamb}, alternatives: [sn-riz-blanc, ma-frites]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: beans green, toppings: [meat, carrot]}
ingredients:
  - 400 g boneless_lamb | en petits cubes | in small cubes
  - 1 tbsp vegetable_oil
  - 3 onion | en dés | diced
  - 2 clove garlic | écrasé | crushed
  - 0.5 tsp black_pepper
  - 2 sprig thyme
  - 2 carrot | en dés | diced
  - 600 g peas
  - 2 tsp mustard
  - 1 baguette for_starch
  - salt
steps:
  - fr: Rissolez le mouton 7 min dans l’huile à feu vif, puis baissez le feu et faites-y blondir les oignons 6 min.
    en: Sizzle the lamb in the oil over high heat for 7 min, then lower the heat and let the onions colour with it for 6 min.
  - fr: Assaisonnez d’ail, de poivre, de thym et de sel. Mouillez à hauteur et cuisez 35 min à couvert.
    en: Season with the garlic, pepper, thyme and salt. Barely cover with water and cook under a lid for 35 min.
  - fr: Ajoutez les carottes, les petits pois et la moutarde. Laissez réduire 18 min, jusqu’à obtenir un jus court et un peu sucré.
    en: Add the carrots, peas and mustard. Reduce for 18 min, until only a little gravy is left, slightly sweet.
  - fr: Versez dans le plat commun.
    en: Pour into one shared dish.
  - fr: Mangez avec des morceaux de baguette.
    en: Scoop it up with pieces of baguette.
    for_starch: true
