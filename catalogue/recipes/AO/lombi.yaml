title: {fr: Lombi com pirão, en: Lombi com pirão}
aliases: [lombi]
summary:
  fr: Feuilles de haricot étuvées à la tomate avec une pâte de maïs, le repas quotidien des Ovimbundu de Huambo.
  en: Bean leaves stewed with tomato beside maize porridge, the daily meal of the Ovimbundu of Huambo.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: calabash, plating: beside, base: ball white, sauce: leafy dark_green, toppings: [onion]}
ingredients:
  - 550 g cowpea_leaves
  - 2 tomato
  - 2 onion
  - 2 clove garlic
  - 3 tbsp vegetable_oil
  - 340 g maize_flour
  - salt
steps:
  - fr: Faites bouillir les feuilles de niébé 15 min, pressez-les et hachez-les.
    en: Boil the cowpea leaves for 15 min, squeeze and chop them.
  - fr: Laissez dorer les oignons et l’ail 7 min dans l’huile, puis ajoutez les tomates, les feuilles et du sel pour 12 min de cuisson douce.
    en: Let the onions and garlic brown in the oil for 7 min, then add the tomatoes, leaves and salt for 12 min of gentle cooking.
  - fr: Pendant ce temps, cuisez un quart de la farine de maïs en bouillie claire, puis serrez-la avec le reste en battant 12 min.
    en: Meanwhile, cook a quarter of the maize flour with water to a thin gruel, then tighten it with the rest, beating for 12 min.
  - fr: Prélevez le pirão à l’assiette mouillée et servez le lombi à côté.
    en: Scoop out the pirão with a wet plate and serve the lombi next to it.
