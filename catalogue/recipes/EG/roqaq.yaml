title: {fr: Roqaq bel lahma, en: Roqaq bel lahma}
aliases: [ro’a’, rokak, رقاق باللحمة]
summary:
  fr: Galettes sèches trempées de bouillon et empilées autour de viande hachée, la tourte de l’Aïd.
  en: Dry wafers dipped in stock and stacked around mince, the pie of Eid.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 135
festive: true
frequency: sometimes
occasions: [eid_adha, iftar]
keeps: 3
freezes: true
goes_with: [eg-salata-baladi]
art: {vessel: enamel, plating: pool, base: pie caramel, toppings: []}
ingredients:
  - 420 g wheat_flour
  - 500 g minced_beef
  - 2 onion | hachés | chopped
  - 2 tsp baharat
  - 1 stock_cube
  - 400 ml milk
  - 70 g ghee
  - 1 egg
  - 0.75 tsp salt | pour la pâte | for the dough
  - salt
steps:
  - fr: Pétrissez la farine et le sel mesuré avec un tiers de leur volume d’eau, en une pâte ferme, et laissez-la 30 min. Abaissez des disques de 1 mm et séchez-les au four préchauffé à 220 °C, 4 min chacun.
    en: Knead the flour and measured salt with a third of their volume of water to a firm dough and leave for 30 min. Roll 1 mm discs and dry them in a preheated oven at 220 °C, 4 min each.
  - fr: Cuisez le bœuf haché, les oignons et le baharat 12 min à feu vif ; salez.
    en: Cook the minced beef, onions and baharat over high heat for 12 min; season.
  - fr: Chauffez le lait avec autant d’eau, le cube de bouillon et les deux tiers du ghee.
    en: Heat the milk with as much water, the stock cube and two thirds of the ghee.
  - fr: Trempez-y chaque galette un instant et empilez-les dans un moule, la viande au milieu.
    en: Dip each wafer in it for a moment and stack them in a tin, with the meat in the middle.
  - fr: Enduisez d’œuf battu et du reste de ghee et faites dorer 30 min à 200 °C.
    en: Coat with the beaten egg and remaining ghee and bake at 200 °C for 30 min, until browned.
