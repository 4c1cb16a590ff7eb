title: {fr: Okongobong à la pistache, en: Okongobong with egusi}
aliases: [okongobong, okonghobong]
summary:
  fr: Feuilles de courge cannelée enrobées de graines de courge, un légume du Sud-Ouest servi avec l’igname.
  en: Fluted pumpkin leaves coated in egusi, a South-West vegetable dish served with yam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: clay, plating: beside, base: tubers white, sauce: leafy green gold}
ingredients:
  - 500 g fluted_pumpkin_leaves
  - 120 g egusi | moulues | ground
  - 3 tomato
  - 1 onion
  - 0.5 scotch_bonnet
  - 1 vegetable_stock_cube
  - 3 tbsp vegetable_oil
  - 250 ml water
  - 1 kg yam
  - salt
steps:
  - fr: Roulez les feuilles d’ugu en cigares et tranchez-les très fin.
    en: Roll the fluted pumpkin leaves into cigars and slice very thinly.
  - fr: Faites réduire l’oignon, les tomates et le piment hachés 7 min dans l’huile.
    en: Reduce the chopped onion, tomatoes and Scotch bonnet in the oil for 7 min.
  - fr: Ajoutez l’égousi délayé dans l’eau et le cube, puis cuisez 15 min à feu doux, jusqu’à ce qu’il forme de petits grains.
    en: Add the egusi mixed with the water and the stock cube, then cook for 15 min over low heat, until it forms small curds.
  - fr: Pendant ce temps, épluchez l’igname et cuisez-la en demi-lunes 20 min à l’eau salée.
    en: Meanwhile, peel the yam and cook it in half-moons for 20 min in salted water.
  - fr: Incorporez les feuilles à la sauce, laissez-les s’attendrir 6 min et servez avec l’igname.
    en: Fold the leaves into the sauce, let them soften for 6 min and serve with the yam.
