title: {fr: Pone de patate douce, en: Sweet potato pone}
summary:
  fr: Patate râpée cuite à la mélasse et au gingembre, un dessert apporté du sud des États-Unis.
  en: Grated sweet potato baked with molasses and ginger, a pudding brought from the American South.
type: dessert
servings: 8
minutes: 70
frequency: sometimes
keeps: 3
art: {vessel: skillet, plating: pool, base: bake brown}
ingredients:
  - 750 g sweet_potato
  - 150 g molasses
  - 30 g ginger
  - 4 tbsp vegetable_oil
  - 150 ml water
  - 1 pinch salt
steps:
  - fr: Pelez et râpez finement les patates douces et le gingembre.
    en: Peel and finely grate the sweet potatoes and ginger.
  - fr: Faites-les mijoter 10 min avec la mélasse, l’huile, l’eau et le sel dans une poêle allant au four.
    en: Simmer for 10 min with the molasses, oil, water and salt in an ovenproof pan.
  - fr: Enfournez 40 min à 170 °C (four préchauffé), en remuant une fois au début, puis laissez se former une croûte sombre. Servez tiède, à la cuillère.
    en: Bake in a preheated oven at 170 °C for 40 min, stirring once early on, then letting a dark crust form. Serve warm, with a spoon.
