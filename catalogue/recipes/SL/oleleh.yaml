title: {fr: Oleleh, en: Oleleh}
aliases: [olele]
summary:
  fr: Flan de niébé à l’huile rouge cuit en feuille de bananier, vendu à la sortie des écoles.
  en: A bean pudding with red oil steamed in banana leaf, sold outside schools.
type: snack
meals: [breakfast]
servings: 6
minutes: 80
frequency: sometimes
occasions: [iftar]
keeps: 2
freezes: true
advance:
  hours: 4
  fr: Trempez le niébé jusqu’à ce que sa peau plisse et se détache.
  en: Soak the black-eyed beans until their skins wrinkle and loosen.
art: {vessel: leaf, plating: pile, toppings: [parcel, square orange]}
ingredients:
  - 300 g black_eyed_peas
  - 1 onion
  - 1 scotch_bonnet optional
  - 4 tbsp palm_oil
  - 100 g smoked_fish | en miettes, sans arêtes | flaked, bones removed
  - 300 ml water
  - 3 banana_leaf
  - 1 tsp salt
steps:
  - fr: Frottez le niébé pour en ôter la peau, puis mixez-le avec l’oignon, le piment et l’eau jusqu’à ne plus sentir de grain.
    en: Rub the beans free of their skins, then blend with the onion, Scotch bonnet and water until no grit remains.
  - fr: Ajoutez l’huile de palme fondue, le poisson fumé et du sel.
    en: Add the melted palm oil, smoked fish and salt.
  - fr: Assouplissez les feuilles de bananier sur une flamme, formez des poches, remplissez-les et repliez-les.
    en: Wilt the banana leaves over a flame, form pouches, fill and fold them over.
  - fr: Laissez-les 50 min à la vapeur, jusqu’à ce que le flan soit pris au centre.
    en: Steam for 50 min, until the pudding is set in the middle.
