title: {fr: Chou aux œufs, en: Cabbage with egg}
aliases: [kabichi, cabbage and eggs]
summary:
  fr: Chou sauté dans lequel on brouille quelques œufs, pour nourrir toute la maison à peu de frais.
  en: Fried cabbage with a few eggs scrambled through it, to feed the whole house for little.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
starch: {side: zm-nshima, dish: {fr: Chou aux œufs, en: Cabbage with egg}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: minced yellow, toppings: [cabbage, carrot]}
ingredients:
  - 3 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 600 g cabbage | en filaments | finely shredded
  - 1 carrot | râpée | grated
  - 2 tomato | en dés | diced
  - 4 egg
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: À feu vif, faites sauter l’oignon, le chou et la carotte 6 min dans l’huile.
    en: Over high heat, stir-fry the onion, cabbage and carrot in the oil for 6 min.
  - fr: Ajoutez les tomates et du sel, et cuisez 6 min, jusqu’à ce que la poêle soit sèche.
    en: Add the tomatoes and salt, and cook for 6 min, until the pan is dry.
  - fr: Pendant ce temps, remuez le tiers de la farine de maïs dans l’eau sur le feu, laissez bouillir 10 min, puis épaississez le nshima avec le reste.
    en: Meanwhile, stir a third of the maize flour into the water over the heat, let it boil for 10 min, then thicken the nshima with the rest.
    for_starch: true
  - fr: Cassez les œufs sur le chou et remuez 3 min, jusqu’à ce qu’ils l’enrobent et soient bien pris.
    en: Crack the eggs over the cabbage and stir for 3 min, until they coat it and are fully set.
