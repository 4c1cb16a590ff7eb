title: {fr: Pain de Kumba, en: Kumba bread}
summary:
  fr: Pain moulé dense et sucré à la muscade, que tout voyageur rapporte de Kumba pour le petit-déjeuner.
  en: A dense, sweet tin loaf with nutmeg, which every traveller brings back from Kumba for breakfast.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 180
frequency: regional
keeps: 4
freezes: true
art: {vessel: board, plating: pile, toppings: [bread_slice cream]}
ingredients:
  - 550 g wheat_flour
  - 80 g sugar
  - 60 g margarine
  - 1 sachet dried_yeast
  - 0.5 tsp nutmeg
  - 280 ml water | tiède | warm
  - 1 tsp salt
steps:
  - fr: Réunissez la farine, le sucre, la levure, la muscade, le sel et l’eau en une pâte ferme.
    en: Bring the flour, sugar, yeast, nutmeg, salt and water together into a stiff dough.
  - fr: Pétrissez 12 min en incorporant la margarine, sauf de quoi graisser le moule. Faites lever 1 h.
    en: Knead for 12 min, working in the margarine but keeping enough to grease the tin. Leave to rise for 1 h.
  - fr: Abaissez et repliez la pâte plusieurs fois au rouleau pour chasser tout l’air, ce qui donne la mie serrée. Roulez-la dans le moule et laissez pousser 50 min.
    en: Roll out and fold the dough several times to drive out all the air, which gives the tight crumb. Roll it up into the tin and prove for 50 min.
  - fr: Enfournez 35 min à 180 °C (four préchauffé). Le pain reste blond et sonne creux. Tranchez-le une fois refroidi.
    en: Bake for 35 min in a preheated oven at 180 °C. The loaf stays pale and sounds hollow. Slice once cool.
