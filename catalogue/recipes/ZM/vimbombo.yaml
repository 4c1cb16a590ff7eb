title: {fr: Vimbombo, en: Vimbombo}
aliases: [ifimbombo, pieds de porc]
summary:
  fr: Pieds de porc cuits jusqu’à ce que la sauce colle aux doigts, le régal du samedi avec le nshima.
  en: Pig’s trotters cooked until the gravy sticks to your fingers, a Saturday treat with nshima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 180
frequency: sometimes
keeps: 3
freezes: true
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: Vimbombo, en: Vimbombo}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: clay, plating: beside, base: ball, sauce: smooth caramel, toppings: [meat tan, chilli]}
ingredients:
  - 1.3 kg pig_trotters | fendus, en tronçons | split and cut up
  - 1.6 l water
  - 3 clove garlic | écrasé | crushed
  - 2 onion | hachés | chopped
  - 3 tomato | hachées | chopped
  - 1 bird_chilli optional
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Flambez les soies des pieds de porc, grattez-les et blanchissez-les 5 min. Jetez cette première eau.
    en: Singe the bristles off the trotters, scrape them and blanch for 5 min. Throw out this first water.
  - fr: Remettez-les en marmite avec l’eau mesurée, l’ail et du sel, et laissez frémir 2 h 15 à couvert, jusqu’à ce que les articulations cèdent.
    en: Return them to the pot with the measured water, garlic and salt, and simmer covered for 2 h 15, until the joints give way.
  - fr: Dégraissez, ajoutez les oignons, les tomates et le piment entier, et faites réduire 25 min en remuant, car la sauce attache.
    en: Skim off the fat, add the onions, tomatoes and whole chilli, and reduce for 25 min, stirring, as the gravy catches.
  - fr: "Pendant ce temps, cuisez un nshima bien ferme : d’abord l’eau et un tiers de la farine de maïs, 12 min, ensuite le reste, battu 8 min."
    en: "Meanwhile, cook a good stiff nshima: first the water and a third of the maize flour, 12 min, then the rest, beaten for 8 min."
    for_starch: true
