title: {fr: Mine frite, en: Mine frite}
aliases: [minn frir, nouilles sautées mauriciennes]
summary:
  fr: Nouilles sautées au poulet et au chou, arrosées d’eau d’ail, le dîner sino-mauricien des snacks.
  en: Fried noodles with chicken and cabbage, splashed with garlic water, the Sino-Mauritian snack-bar dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: plate, plating: crown, base: noodles caramel, toppings: [meat beige, carrot, cabbage], finish: herbs}
ingredients:
  - 300 g egg_noodles
  - 250 g chicken_breast | en lamelles | in slivers
  - 2 egg
  - 200 g cabbage | émincé | shredded
  - 1 carrot | en julienne | in matchsticks
  - 4 tbsp soy_sauce
  - 3 tbsp vegetable_oil
  - 3 clove garlic | hachées | chopped
  - 1 tbsp vinegar
  - 3 spring_onion | ciselés | chopped
steps:
  - fr: Ébouillantez les nouilles 3 min et rincez-les. Mélangez l’ail et le vinaigre avec un peu d’eau.
    en: Boil the noodles for 3 min and rinse them. Mix the garlic and vinegar with a little water.
  - fr: Dans un wok avec un peu d’huile, faites une omelette fine avec les œufs et coupez-la en rubans.
    en: In a wok with a little of the oil, make a thin omelette from the eggs and cut it into ribbons.
  - fr: Faites sauter le poulet 5 min dans le reste d’huile, jusqu’à ce qu’il soit cuit à cœur, puis le chou et la carotte 2 min.
    en: Stir-fry the chicken in the remaining oil for 5 min, until cooked through, then the cabbage and carrot for 2 min.
  - fr: Ajoutez les nouilles et la sauce soja et soulevez 3 min à feu maximal. Garnissez d’omelette, d’oignons verts et d’eau d’ail.
    en: Add the noodles and soy sauce and toss on full heat for 3 min. Top with the omelette, spring onions and garlic water.
