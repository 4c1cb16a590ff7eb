title: {fr: Tchicha au thym, en: Tchicha with thyme}
aliases: [dchicha bel zaatar, chorba tchicha, تشيشة, دشيشة]
summary:
  fr: Soupe rouge d’orge concassée au thym, le dîner paysan de l’Ouest quand on a pris froid.
  en: A red cracked-barley soup with thyme, the country supper of the west when someone has a cold.
type: soup
meals: [dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Tchicha au thym, en: Tchicha with thyme}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: clay, plating: pool, sauce: minced orange gold, toppings: [chilli green], finish: herbs}
ingredients:
  - 160 g barley_grits | fine | fine
  - 1 onion | râpé | grated
  - 4 clove garlic | râpées | grated
  - 2 tbsp tomato_paste
  - 2 tsp paprika
  - 2 tsp thyme
  - 1 green_chilli optional
  - 3 tbsp olive_oil
  - 1.5 l water | bouillante | boiling
  - 240 g round_bread for_starch
  - salt
steps:
  - fr: Faites revenir l’oignon et l’ail 4 min dans l’huile avec le concentré de tomate et le paprika.
    en: Sizzle the onion and garlic in the oil for 4 min with the tomato purée and paprika.
  - fr: Versez l’eau, salez, ajoutez le piment entier, puis la semoule d’orge en fouettant.
    en: Pour in the water, season, add the whole chilli, then whisk in the barley grits.
  - fr: Laissez épaissir 18 min à feu doux, en remuant, jusqu’à ce que l’orge ne croque plus.
    en: Let it thicken over low heat for 18 min, stirring, until the barley has lost its bite.
  - fr: Frottez le thym entre vos mains au-dessus de la casserole.
    en: Rub the thyme between your hands over the pan.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
