title: {fr: Pois secs et papa, en: Dried peas with papa}
aliases: [lierekisi]
summary:
  fr: Les pois des hautes terres, séchés pour l’hiver et cuits en purée épaisse.
  en: Highland peas, dried for the winter and cooked to a thick purée.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
freezes: true
starch: {side: za-stywe-pap, dish: {fr: Pois secs à l’oignon, en: Dried peas with onion}, alternatives: [ci-riz-blanc, za-ujeqe]}
art: {vessel: clay, plating: beside, base: ball white, sauce: creamy khaki}
ingredients:
  - 280 g split_peas | verts | green
  - 1.1 l water
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 300 g maize_flour for_starch
  - black_pepper
  - salt
steps:
  - fr: Lavez les pois cassés, faites-les bouillir 10 min dans l’eau en écumant, puis ajoutez l’oignon et laissez frémir 45 min.
    en: Wash the split peas, boil them in the water for 10 min, skimming, then add the onion and simmer for 45 min.
  - fr: Pendant ce temps, versez la farine de maïs dans une fois et demie son volume d’eau bouillante, travaillez-la et laissez la papa cuire 25 min, couverte.
    en: Meanwhile, pour the maize flour into one and a half times its volume of boiling water, work it well and let the papa cook for 25 min, covered.
    for_starch: true
  - fr: Battez les pois avec l’huile, du sel et du poivre, 5 min sur le feu, jusqu’à ce qu’ils se tiennent sur l’assiette.
    en: Beat the peas with the oil, salt and black pepper over the heat for 5 min, until they stand up on the plate.
