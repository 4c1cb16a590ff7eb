title: {fr: Petits pois aux œufs du kiosque, en: Kiosk peas with eggs}
aliases: [petit pois kiosque]
summary:
  fr: Une assiette de petits pois aux oignons, un œuf et du pain, le dîner des étudiants et des chauffeurs.
  en: A plate of peas and onions with an egg and bread, dinner for students and taxi drivers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
starch: {side: sn-pain, dish: {fr: Petits pois aux œufs du kiosque, en: Kiosk peas with eggs}, alternatives: [ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: beans green, toppings: [egg, peas, onion]}
ingredients:
  - 600 g peas
  - 4 egg
  - 2 onion | émincés | sliced
  - 1 tbsp tomato_paste
  - 2 tbsp vegetable_oil
  - 250 ml water
  - 1 pinch black_pepper
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Faites blondir les oignons 5 min dans l’huile, en gardant quelques lamelles crues.
    en: Fry the onions in the oil for 5 min until pale gold, keeping a few slices raw.
  - fr: Ajoutez le concentré de tomate, les petits pois, l’eau, le poivre et du sel. Laissez cuire 14 min, jusqu’à obtenir un jus court.
    en: Add the tomato purée, peas, water, black pepper and salt. Cook for 14 min, until little liquid is left.
  - fr: Pendant ce temps, cuisez les œufs 9 min à l’eau bouillante et écalez-les sous le robinet.
    en: Meanwhile, boil the eggs for 9 min and peel them under the tap.
  - fr: Garnissez chaque assiette d’œuf coupé et d’oignon cru.
    en: Top each plate with halved egg and raw onion.
  - fr: Saucez avec la baguette.
    en: Mop up the sauce with the baguette.
    for_starch: true
