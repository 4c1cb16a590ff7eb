title: {fr: Tea bread, en: Ghana tea bread}
summary:
  fr: Pain fuselé à croûte fine, à peine sucré et muscadé, compagnon de toute boisson chaude du matin.
  en: A tapered, thin-crusted loaf with a hint of sugar and nutmeg, partner to any hot morning drink.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 150
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: board, plating: beside, base: baguette gold, toppings: [bread_slice]}
ingredients:
  - 520 g wheat_flour
  - 25 g sugar
  - 30 g margarine
  - 1 sachet dried_yeast
  - 0.5 tsp nutmeg
  - 1.5 tsp salt
  - 300 ml water | tiède | lukewarm
steps:
  - fr: Réveillez la levure 5 min dans l’eau avec le sucre. Ajoutez la farine, le sel, la muscade et la margarine et pétrissez 10 min en pâte assez ferme.
    en: Leave the yeast in the water with the sugar for 5 min. Add the flour, salt, nutmeg and margarine and knead for 10 min to a fairly stiff dough.
  - fr: Faites lever 1 h, puis aplatissez des pâtons et roulez-les serré en effilant les bouts.
    en: Let it rise for 1 h, then flatten pieces and roll them up tightly, tapering the ends.
  - fr: Laissez-les regonfler 40 min sur une plaque.
    en: Let them puff up again on a tray for 40 min.
  - fr: Mouillez le dessus et cuisez 22 min au four préchauffé à 200 °C, jusqu’à ce qu’ils sonnent creux.
    en: Wet the tops and bake in a preheated oven at 200 °C for 22 min, until they sound hollow.
