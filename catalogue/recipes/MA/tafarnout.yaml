title: {fr: Tafarnout, en: Tafarnout}
aliases: [tafernout, pain berbère, تافرنوت]
summary:
  fr: Pain bosselé cuit sur des galets brûlants, trempé dans l’huile d’olive au petit-déjeuner dans l’Anti-Atlas.
  en: A dimpled bread baked on hot pebbles and dipped in olive oil at breakfast in the Anti-Atlas.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 95
frequency: regional
keeps: 2
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: basket, plating: beside, base: loaf tan, sauce: clear gold, toppings: []}
ingredients:
  - 250 g wholemeal_flour
  - 200 g wheat_flour
  - 1 tsp dried_yeast
  - 1 tsp salt
  - 330 ml water | tiède | warm
  - 4 tbsp olive_oil
  - 60 g black_olives optional
steps:
  - fr: Pétrissez 10 min la farine complète et la farine blanche avec la levure, le sel et l’eau. Laissez cette pâte molle lever 1 h.
    en: Knead the wholemeal flour and white flour with the yeast, salt and water for 10 min. Let this slack dough rise for 1 h.
  - fr: Pendant ce temps, chauffez une plaque épaisse dans le four au maximum ; elle remplacera les galets.
    en: Meanwhile, heat a heavy tray in the oven at its highest setting; it will stand in for the pebbles.
  - fr: Étirez la pâte en grandes galettes minces, creusez-les partout du bout des doigts et cuisez-les 7 min sur la plaque, jusqu’à ce que les bosses noircissent un peu.
    en: Stretch the dough into large thin rounds, dimple all over with your fingertips and bake on the tray for 7 min, until the bumps char a little.
  - fr: Rompez le pain chaud et servez-le avec l’huile et les olives.
    en: Tear the hot bread and serve it with the oil and olives.
