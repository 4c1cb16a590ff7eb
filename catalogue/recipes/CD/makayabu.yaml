title: {fr: Makayabu, en: Makayabu}
aliases: [poisson salé aux oignons]
summary:
  fr: Poisson salé frit puis étouffé sous les oignons et les poivrons, présent à toutes les fêtes congolaises.
  en: Salt fish fried and then smothered in onions and peppers, present at every Congolese party.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
occasions: [ceremony, christmas]
keeps: 2
freezes: true
starch: {side: cm-plantains-bouillis, dish: {fr: Makayabu, en: Makayabu}, alternatives: [cd-chikwangue, cd-fufu-mais-manioc]}
advance:
  hours: 24
  fr: Dessalez la morue en morceaux au réfrigérateur, dans de l’eau changée plusieurs fois.
  en: Soak the salt cod, in pieces, in the fridge in several changes of water.
art: {vessel: plate, plating: beside, base: tubers gold, sauce: onion gold, toppings: [fish_steak gold, pepper]}
ingredients:
  - 400 g salt_cod | sans arêtes | bones removed
  - 3 onion
  - 1 green_pepper
  - 1 red_pepper
  - 2 tomato
  - 3 clove garlic
  - 5 tbsp vegetable_oil
  - 4 ripe_plantain for_starch
steps:
  - fr: Pochez la morue 5 min, égouttez-la et séchez-la soigneusement.
    en: Poach the salt cod for 5 min, drain and dry it carefully.
  - fr: Faites-la frire 10 min dans l’huile, jusqu’à ce qu’elle ait une croûte dorée.
    en: Fry it in the oil for 10 min, until it has a golden crust.
  - fr: Recouvrez-la des oignons, du poivron vert, du poivron rouge, des tomates et de l’ail émincés. Couvrez et laissez fondre 18 min à feu doux.
    en: Bury it under the sliced onions, green pepper, red pepper, tomatoes and garlic. Cover and let them soften for 18 min over low heat.
  - fr: Pendant ce temps, attendrissez les plantains pelés 15 min à l’eau bouillante, puis servez-les arrosés du jus de la poêle.
    en: Meanwhile, boil the peeled plantains for 15 min, then serve them moistened with the pan juices.
    for_starch: true
