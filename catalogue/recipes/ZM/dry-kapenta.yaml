title: {fr: Kapenta séché à l’arachide, en: Dried kapenta with groundnuts}
aliases: [dry kapenta]
summary:
  fr: Les petites sardines séchées de Siavonga, grillées à sec puis adoucies dans l’arachide pilée, avec le nshima.
  en: Siavonga’s tiny dried sardines, dry-roasted and then mellowed in pounded peanuts, with nshima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: Kapenta séché à l’arachide, en: Dried kapenta with groundnuts}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: calabash, plating: beside, base: ball, sauce: creamy tan, toppings: [small_fish]}
ingredients:
  - 120 g dried_small_fish
  - 3 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 400 ml water
  - 80 g peanut_flour
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Remuez les petits poissons séchés 3 min dans une casserole chaude, sans gras, puis lavez-les deux fois pour chasser le sable.
    en: Stir the small dried fish in a hot pan for 3 min, with no fat, then wash them twice to get rid of the sand.
  - fr: Remettez-les sur le feu avec les tomates, l’oignon et l’eau, et faites bouillir 10 min.
    en: Put them back on the heat with the tomatoes, onion and water, and boil for 10 min.
  - fr: Ajoutez la poudre d’arachide et laissez frémir 18 min, en tournant doucement pour ne pas les briser. Salez au besoin.
    en: Add the ground peanuts and simmer for 18 min, stirring gently so as not to break them. Add salt if needed.
  - fr: Pendant ce temps, laissez bouillonner 10 min une bouillie faite de l’eau et du tiers de la farine de maïs, puis raffermissez le nshima avec le reste, 6 min.
    en: Meanwhile, let a porridge of the water and a third of the maize flour splutter for 10 min, then stiffen the nshima with the rest, 6 min.
    for_starch: true
