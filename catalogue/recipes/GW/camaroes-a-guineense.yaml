title: {fr: Crevettes à la bissau-guinéenne, en: Bissau-Guinean prawns}
aliases: [camarões à guineense]
summary:
  fr: Crevettes sautées avec du concombre et du citron, un plat du soir vite fait.
  en: Prawns sautéed with cucumber and lemon, a quickly made evening dish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: rare
keeps: 1
art: {vessel: skillet, plating: beside, base: rice, toppings: [prawn, cucumber, chilli]}
ingredients:
  - 300 g rice
  - 1 onion | haché fin | finely chopped
  - 3 tbsp olive_oil
  - 1 cucumber | pelé, épépiné, en bâtonnets | peeled, seeded, in batons
  - 600 g prawns | décortiquées | peeled
  - 2 bird_chilli optional | hachés | chopped
  - 1 lemon
  - salt
steps:
  - fr: Mettez le riz à bouillir 12 min dans une casserole d’eau salée.
    en: Put the rice on to boil in a pan of salted water for 12 min.
  - fr: Pendant ce temps, faites blondir l’oignon 5 min dans l’huile d’olive, puis sauter le concombre 3 min.
    en: Meanwhile, lightly brown the onion in the olive oil for 5 min, then toss in the cucumber for 3 min.
  - fr: Ajoutez les crevettes, les piments, du sel, le jus du citron et un trait d’eau. Cuisez 5 min à feu vif et servez sur le riz égoutté.
    en: Add the prawns, chillies, salt, lemon juice and a dash of water. Cook over high heat for 5 min and serve on the drained rice.
