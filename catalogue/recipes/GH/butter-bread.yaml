title: {fr: Butter bread, en: Ghana butter bread}
summary:
  fr: Le pain de mie riche et filant que l’on rapporte de voyage à toute la famille.
  en: The rich, feathery tin loaf that travellers bring home for the whole family.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 190
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: board, plating: pile, toppings: [bread_slice cream, butter]}
ingredients:
  - 500 g wheat_flour
  - 85 g butter | mou | soft
  - 45 g sugar
  - 30 g milk_powder
  - 1 egg
  - 1 sachet dried_yeast
  - 240 ml water
  - 1 tsp salt
steps:
  - fr: Travaillez la farine, le sucre, le lait en poudre, la levure, le sel, l’œuf et l’eau 8 min, puis incorporez presque tout le beurre en pétrissant 8 min de plus.
    en: Work the flour, sugar, milk powder, yeast, salt, egg and water for 8 min, then knead in nearly all the butter for 8 min more.
  - fr: Après 1 h de pousse à couvert, étalez et repliez la pâte plusieurs fois au rouleau pour affiner la mie.
    en: After 1 h of rising, covered, roll out and fold the dough several times to refine the crumb.
  - fr: Roulez-la dans un grand moule à cake beurré et laissez-la dépasser le bord, environ 1 h.
    en: Roll it up into a large buttered loaf tin and let it rise above the rim, about 1 h.
  - fr: Cuisez 35 min au four préchauffé à 175 °C et lustrez du beurre restant à la sortie du four.
    en: Bake in a preheated oven at 175 °C for 35 min and brush with the remaining butter as it comes out.
