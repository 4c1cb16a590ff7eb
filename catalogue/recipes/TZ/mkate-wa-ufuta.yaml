title: {fr: Mkate wa ufuta, en: Mkate wa ufuta}
summary:
  fr: Pain plat moelleux au coco et au sésame, mangé à Zanzibar avec le thé du matin.
  en: A soft coconut and sesame flatbread, eaten in Zanzibar with morning tea.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 105
frequency: regional
occasions: [iftar]
keeps: 2
freezes: true
goes_with: [tz-chai-ya-mchaichai]
same_as: km-mkatra-foutra
art: {vessel: basket, plating: pile, toppings: [round_pancake cream], finish: sesame}
ingredients:
  - 380 g wheat_flour
  - 2 tsp dried_yeast
  - 300 ml coconut_milk
  - 1 egg
  - 3 tbsp sesame_seeds
  - 1 tbsp ghee
  - 1 tsp salt
steps:
  - fr: Battez 8 min la farine, la levure, le lait de coco, l’œuf et le sel ; la pâte est trop molle pour être pétrie. Laissez-la monter 1 h.
    en: Beat the flour, yeast, coconut milk, egg and salt for 8 min; the dough is too slack to knead. Let it rise for 1 h.
  - fr: Aspergez d’eau salée une poêle chaude allant au four, étalez-y une poignée de pâte en la marquant des doigts et semez du sésame.
    en: Flick salted water over a hot ovenproof pan, spread a handful of dough in it, dimpling it with your fingers, and scatter with sesame seeds.
  - fr: Cuisez 3 min à feu moyen, puis 2 min sous le gril, jusqu’à ce que le dessus soit tacheté.
    en: Cook over medium heat for 3 min, then under the grill for 2 min, until the top is speckled.
  - fr: Décollez, lustrez de ghee et passez au suivant.
    en: Prise it off, brush with ghee and go on to the next.
