title: {fr: Ghraïba homs, en: Chickpea shortbread}
aliases: [ghraiba hommos, ghrayba, غريبة حمص]
summary:
  fr: Petits tronçons sablés à la farine de pois chiche, offerts aux visiteurs de l’Aïd.
  en: Little sandy logs of chickpea flour, offered to visitors at Eid.
type: dessert
servings: 10
minutes: 80
frequency: sometimes
occasions: [eid_fitr]
keeps: 7
freezes: true
goes_with: [tn-the-pignons]
art: {vessel: enamel, plating: pile, toppings: [diamond yellow]}
ingredients:
  - 250 g chickpea_flour
  - 110 g wheat_flour
  - 130 g icing_sugar
  - 100 g butter | fondu | melted
  - 70 ml vegetable_oil
steps:
  - fr: Torréfiez la farine de pois chiche 8 min à la poêle, jusqu’à ce qu’elle perde son odeur de cru. Laissez-la refroidir.
    en: Toast the chickpea flour in a pan for 8 min, until it loses its raw smell. Let it cool.
  - fr: Ajoutez la farine de blé et le sucre glace, puis le beurre et l’huile, et pressez en pâte compacte.
    en: Add the wheat flour and icing sugar, then the butter and oil, and press into a compact dough.
  - fr: Formez des boudins épais d’un pouce, coupez-les en biseau et cuisez 15 min au four préchauffé à 160 °C.
    en: Form thumb-thick logs, cut them on the slant and bake in a preheated oven at 160 °C for 15 min.
  - fr: "Attendez 40 min avant de les déplacer : chauds, ils tombent en poudre."
    en: Wait 40 min before moving them; when hot they fall to dust.
