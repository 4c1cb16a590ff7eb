title: {fr: Bissara de pois cassés, en: Split pea bissara}
aliases: [bissara d jelbana, talkhcha, بيصارة الجلبانة]
summary:
  fr: La bissara verte et douce, servie épaisse avec de l’oignon cru pour un déjeuner d’hiver.
  en: The mild green bissara, served thick with raw onion for a winter lunch.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 3
freezes: true
goes_with: [ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Bissara de pois cassés, en: Split pea bissara}, alternatives: [dz-baguette]}
art: {vessel: clay, plating: beside, base: loaf, sauce: creamy light_green gold, toppings: [onion], finish: spice}
ingredients:
  - 280 g split_peas
  - 2 onion
  - 3 clove garlic
  - 1 tsp oregano
  - 1.5 tsp cumin
  - 3 tbsp olive_oil
  - 1.1 l water
  - 250 g round_bread for_starch
  - salt
steps:
  - fr: Lavez les pois cassés jusqu’à ce que l’eau soit claire, puis faites-les bouillir fort 10 min dans l’eau mesurée en ôtant la mousse.
    en: Wash the split peas until the water runs clear, then boil them hard in the measured water for 10 min, lifting off the froth.
  - fr: Ajoutez l’ail, l’origan et la moitié des oignons en morceaux. Couvrez à demi et cuisez 45 min à feu doux, jusqu’à ce que les pois se défassent. Remuez de temps en temps et ajoutez un peu d’eau chaude s’ils attachent.
    en: Add the garlic, oregano and half the onions in chunks. Half cover and cook over low heat for 45 min, until the peas break down. Stir now and then, adding a little hot water if they stick.
  - fr: Salez et battez au fouet ou passez au moulin pour obtenir une purée souple.
    en: Season and beat with a whisk or pass through a mill to a soft purée.
  - fr: Étalez dans un plat, puis creusez un sillon pour l’huile et le cumin. Servez avec l’oignon restant en quartiers.
    en: Spread in a dish, then draw a furrow for the oil and cumin. Serve with the remaining onion in wedges.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
