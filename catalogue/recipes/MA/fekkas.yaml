title: {fr: Fekkas, en: Fekkas}
aliases: [feqqas, croquets marocains, فقاص]
summary:
  fr: Fines tranches deux fois cuites aux amandes et aux raisins, trempées dans le verre du matin.
  en: Thin twice-baked slices with almonds and raisins, dunked in the morning glass.
type: snack
meals: [breakfast]
servings: 10
minutes: 190
frequency: sometimes
occasions: [eid_fitr]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
same_as: dz-croquets
art: {vessel: basket, plating: pile, toppings: [bread_slice gold, almond, raisin]}
ingredients:
  - 420 g wheat_flour
  - 3 egg
  - 140 g sugar
  - 100 ml vegetable_oil
  - 110 g almonds
  - 80 g raisins
  - 2 tsp aniseed
  - 1 sachet baking_powder
steps:
  - fr: Battez les œufs, le sucre et l’huile. Ajoutez amandes, raisins secs et anis, puis la farine et la levure chimique, sans pétrir.
    en: Beat the eggs, sugar and oil. Add the almonds, raisins and aniseed, then the flour and baking powder, without kneading.
  - fr: Roulez des boudins larges de deux doigts et cuisez-les 20 min au four préchauffé à 170 °C, juste pour les figer.
    en: Roll logs two fingers wide and bake in a preheated oven at 170 °C for 20 min, just to set them.
  - fr: Enveloppez-les dans un torchon humide et laissez-les refroidir 2 h.
    en: Wrap them in a damp tea towel and cool for 2 h.
  - fr: Tranchez finement en biais et remettez au four 16 min, en retournant à mi-cuisson, jusqu’à ce que les tranches soient sèches et dorées.
    en: Slice thinly on the slant and bake again for 16 min, turning halfway, until dry and golden.
