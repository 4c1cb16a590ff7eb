title: {fr: Gurasa bandashe, en: Gurasa bandashe}
aliases: [gurasa, bandashe]
summary:
  fr: Pain plat de Kano, humecté puis couvert de kuli-kuli pilé et de crudités, vendu du matin au soir.
  en: Kano flatbread, moistened and heaped with crushed kuli-kuli and salad, sold from morning to night.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 100
frequency: regional
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [round_pancake tan, tomato, onion purple, cucumber], finish: spice}
ingredients:
  - 350 g wheat_flour
  - 1.5 tsp dried_yeast
  - 2 tsp sugar
  - 250 ml water | tiède | lukewarm
  - 80 g kuli_kuli
  - 1 tsp chilli_powder optional
  - 3 tbsp peanut_oil
  - 2 tomato
  - 1 red_onion
  - 0.5 cucumber
  - 0.75 tsp salt
steps:
  - fr: Battez la farine, la levure, le sucre, du sel et l’eau en une pâte molle. Laissez-la doubler 1 h sous un linge.
    en: Beat the flour, yeast, sugar, salt and water to a slack dough. Let it double under a cloth for 1 h.
  - fr: De vos mains mouillées, étalez-la en galettes épaisses dans une poêle sèche et chaude. Cuisez-les 6 min à couvert, en les retournant une fois.
    en: With wet hands, pat it into thick rounds in a hot, dry pan. Cook them covered for 6 min, turning once.
  - fr: Pilez le kuli-kuli avec le piment. Tranchez finement les tomates, l’oignon et le concombre.
    en: Pound the kuli-kuli with the chilli powder. Thinly slice the tomatoes, onion and cucumber.
  - fr: Passez chaque galette un instant dans l’eau chaude, couvrez-la de poudre, arrosez d’huile et ajoutez les crudités.
    en: Dip each round in hot water for an instant, cover it with the powder, drizzle with the oil and add the salad.
