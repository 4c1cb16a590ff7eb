title: {fr: Yabanda, en: Yabanda}
summary:
  fr: Koko et poisson fumé revenus aux oignons, sans pâte d’arachide, un plat de tous les jours que l’on mange avec le mangbéré.
  en: Koko leaves and smoked fish fried with onions, with no peanut butter, an everyday dish eaten with mangbéré cassava sticks.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: cd-chikwangue, dish: {fr: Yabanda, en: Yabanda}, alternatives: [cf-gozo, cm-plantains-bouillis]}
art: {vessel: clay, plating: beside, base: sticks, sauce: leafy green orange, toppings: [smoked_fish, onion]}
ingredients:
  - 180 g eru_leaves | émincées | shredded
  - 300 g smoked_catfish
  - 2 onion
  - 3 bird_chilli optional
  - 5 tbsp palm_oil
  - 200 ml water
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Laissez le silure fumé 15 min dans de l’eau très chaude, frottez-le, puis émiettez sa chair en ôtant les arêtes.
    en: Leave the smoked catfish in very hot water for 15 min, scrub it, then flake the flesh, removing the bones.
  - fr: Faites revenir les oignons émincés 5 min dans l’huile de palme, à feu moyen.
    en: Fry the sliced onions in the palm oil for 5 min over medium heat.
  - fr: Ajoutez le poisson, les piments écrasés, l’eau mesurée et du sel, et laissez mijoter 10 min.
    en: Add the fish, crushed chillies, measured water and salt, and simmer for 10 min.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec le yabanda.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the yabanda.
    for_starch: true
  - fr: Incorporez les feuilles de koko et remuez 6 min. Elles doivent rester bien vertes. Servez aussitôt.
    en: Mix in the eru leaves and stir for 6 min. They should stay bright green. Serve at once.
