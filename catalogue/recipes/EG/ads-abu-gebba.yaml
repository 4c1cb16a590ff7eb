title: {fr: Ads abou gebba, en: Ads abu gebba}
aliases: [ads bi gebba, lentilles brunes à l’égyptienne, عدس أبو جبة, عدس بجبة]
summary:
  fr: Lentilles « en manteau », cuites avec leur peau au cumin, mangées comme le foul pendant le carême.
  en: Lentils “in their coats”, cooked whole with cumin and eaten like ful during Lent.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
goes_with: [eg-salata-baladi, eg-betengan-mekhalel]
starch: {side: eg-pain-baladi, dish: {fr: Ads abou gebba, en: Ads abu gebba}, alternatives: [eg-roz-bil-shareya]}
art: {vessel: clay, plating: pool, sauce: beans dark_brown, toppings: [onion gold, lime]}
ingredients:
  - 240 g lentils | brunes | brown
  - 2 onion | hachés | chopped
  - 4 clove garlic | hachées | chopped
  - 2 tsp cumin
  - 3 tbsp vegetable_oil
  - 900 ml water
  - 2 lime
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Triez les lentilles et cuisez-les 30 min dans l’eau, à demi couvert.
    en: Pick over the lentils and cook them in the water for 30 min, half covered.
  - fr: Pendant ce temps, caramélisez les oignons 15 min dans l’huile, avec l’ail et le cumin à la fin.
    en: Meanwhile, caramelise the onions in the oil for 15 min, with the garlic and cumin at the end.
  - fr: Versez les oignons dans les lentilles, salez et laissez épaissir 10 min, jusqu’à ce que la cuillère laisse un sillon.
    en: Tip the onions into the lentils, season and thicken for 10 min, until a spoon leaves a furrow.
  - fr: Arrosez généreusement de citron vert.
    en: Sprinkle generously with lime.
  - fr: Mangez avec le pain pita.
    en: Eat with the pitta.
    for_starch: true
