title: {fr: Jimboa refogada, en: Jimboa refogada}
aliases: [gimboa]
summary:
  fr: Amarante sautée à l’ail et saupoudrée d’arachide, servie avec des patates douces pour un dîner léger.
  en: Amaranth fried with garlic and dusted with peanut, served with sweet potatoes for a light dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: rw-ibijumba, dish: {fr: Jimboa refogada, en: Jimboa refogada}, alternatives: [ao-funge, ao-pirao]}
art: {vessel: plate, plating: beside, base: tubers orange, sauce: leafy green, toppings: [peanut]}
ingredients:
  - 650 g amaranth_leaves
  - 4 clove garlic | écrasé | crushed
  - 1 onion | haché | chopped
  - 50 g roasted_peanuts
  - 2 tbsp vegetable_oil
  - 5 sweet_potato for_starch
  - salt
steps:
  - fr: Faites blondir l’ail et l’oignon 4 min dans l’huile, ajoutez l’amarante encore mouillée et du sel, et remuez 7 min.
    en: Lightly brown the garlic and onion in the oil for 4 min, add the amaranth, still wet, and salt, and stir for 7 min.
  - fr: Pendant ce temps, coupez les patates douces brossées en rondelles épaisses et faites-les bouillir 18 min.
    en: Meanwhile, cut the scrubbed sweet potatoes into thick rounds and boil for 18 min.
    for_starch: true
  - fr: Pilez les arachides et mêlez-les aux feuilles 2 min pour absorber le jus.
    en: Pound the peanuts and stir them into the leaves for 2 min to take up the liquid.
  - fr: Pelez les patates et servez la jimboa dessus.
    en: Peel the sweet potatoes and serve the jimboa on top.
    for_starch: true
