title: {fr: Medfouna de Rissani, en: Rissani medfouna}
aliases: [madfouna, pizza berbère, medfouna filalia, مدفونة]
summary:
  fr: Grand pain farci de viande, d’oignons et d’amandes, partagé les jours de souk dans le Tafilalet.
  en: A large loaf stuffed with meat, onions and almonds, shared on market days in the Tafilalet.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: regional
keeps: 2
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: board, plating: pool, base: pie tan, toppings: [almond], finish: spice}
ingredients:
  - 380 g wheat_flour
  - 1.5 tsp dried_yeast
  - 240 ml water | tiède | warm
  - 400 g beef_steak | en tout petits dés | very finely diced
  - 2 onion | hachés et pressés | chopped and squeezed
  - 1 bunch parsley | haché | chopped
  - 40 g almonds optional | concassées | crushed
  - 2 tsp cumin
  - 2 tsp paprika
  - 1 tsp ras_el_hanout
  - 2 tbsp olive_oil
  - 1 tsp salt | pour la pâte | for the dough
  - 0.75 tsp salt | pour la farce | for the filling
steps:
  - fr: Pétrissez 10 min la farine, la levure, l’eau et du sel. Laissez lever 45 min sous un linge.
    en: Knead the flour, yeast, water and salt for 10 min. Leave to rise under a cloth for 45 min.
  - fr: Pendant ce temps, mélangez le bœuf cru, les oignons, le persil, les amandes, le cumin, le paprika, le ras el-hanout, l’huile et du sel.
    en: Meanwhile, mix the raw beef, onions, parsley, almonds, cumin, paprika, ras el hanout, oil and salt.
  - fr: Abaissez la moitié de la pâte en grand disque sur une plaque, étalez la farce, couvrez de l’autre moitié et soudez le bord. Piquez le dessus.
    en: Roll half the dough into a large disc on a tray, spread on the filling, cover with the other half and seal the edge. Prick the top.
  - fr: Cuisez 30 min au four préchauffé à 220 °C, jusqu’à ce que la croûte soit brune dessous. Laissez reposer 5 min et coupez en parts.
    en: Bake in a preheated oven at 220 °C for 30 min, until the crust is brown underneath. Rest for 5 min and cut into wedges.
