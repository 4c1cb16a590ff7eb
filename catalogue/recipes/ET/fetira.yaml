title: {fr: Fetira, en: Fetira}
aliases: [fatira]
summary:
  fr: Galette feuilletée repliée sur de l’œuf et nappée de miel, vendue le matin à Harar et à Dire Dawa.
  en: A flaky pastry folded round egg and topped with honey, sold in the morning in Harar and Dire Dawa.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 70
frequency: sometimes
occasions: [eid_fitr, iftar]
keeps: 0
goes_with: [et-shai]
art: {vessel: plate, plating: pile, toppings: [pancake gold], finish: syrup}
ingredients:
  - 250 g wheat_flour
  - 150 ml water
  - 4 tbsp vegetable_oil
  - 4 egg
  - 3 tbsp honey
  - 0.5 tsp salt
steps:
  - fr: Pétrissez la farine, l’eau et le sel 8 min. Formez une boule par personne, enduisez d’huile et laissez détendre 30 min.
    en: Knead the flour, water and salt for 8 min. Shape a ball per person, coat with oil and let them relax for 30 min.
  - fr: Sur un plan huilé, étirez chaque boule du bout des doigts jusqu’à voir à travers.
    en: On an oiled surface, stretch each ball with your fingertips until you can see through it.
  - fr: Posez la feuille dans une poêle huilée à feu moyen, versez-y sa part d’œufs battus et rabattez les bords en carré.
    en: Lay the sheet in an oiled pan over medium heat, pour on its share of beaten egg and fold the edges in to a square.
  - fr: Dorez 3 min de chaque côté, coupez en bouchées et faites couler le miel dessus.
    en: Brown for 3 min on each side, cut into bites and trickle the honey over.
