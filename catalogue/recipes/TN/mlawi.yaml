title: {fr: Mlawi à l’omelette, en: Mlawi omelette wrap}
aliases: [mlaoui, mlewi, ملاوي]
summary:
  fr: Galette de semoule feuilletée, roulée autour d’un œuf et de harissa, vendue du matin à la nuit.
  en: A layered semolina flatbread rolled around egg and harissa, sold from morning to night.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, sauce: smooth red, toppings: [roll gold, olive]}
ingredients:
  - 340 g fine_semolina
  - 210 ml water | tiède | warm
  - 4 tbsp olive_oil
  - 4 egg
  - 4 processed_cheese
  - 1 tbsp harissa optional
  - 1 tsp salt
steps:
  - fr: Pétrissez la semoule, l’eau et le sel 12 min, jusqu’à ne plus sentir le grain. Faites une boule huilée par convive et laissez reposer 25 min.
    en: Knead the semolina, water and salt for 12 min, until no longer gritty. Make an oiled ball for each person and rest for 25 min.
  - fr: Étalez chaque boule très mince, enduisez-la d’huile, pliez-la en enveloppe et étalez-la de nouveau à la taille de la poêle.
    en: Press each ball very thin, oil it, fold it like an envelope and press out again to the size of the pan.
  - fr: Cuisez 2 min par face à feu vif et gardez sous un linge. Dans la même poêle, faites de chaque œuf battu une omelette fine, en 1 min.
    en: Cook for 2 min a side over high heat and keep under a cloth. In the same pan, turn each beaten egg into a thin omelette, in 1 min.
  - fr: Tartinez les galettes de harissa et de fromage fondu, posez l’omelette et roulez.
    en: Spread the flatbreads with the harissa and processed cheese, lay on the omelette and roll up.
