title: {fr: Dounguouri soko, en: Dounguouri soko}
aliases: [doungouri soko]
summary:
  fr: Haricots blancs et gros morceaux de mouton mijotés avec des poivrons, un plat de famille à saucer avec du pain.
  en: White beans and large pieces of mutton simmered with sweet peppers, a family dish to mop up with bread.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 115
frequency: sometimes
keeps: 3
freezes: true
starch: {side: sn-pain, dish: {fr: Dounguouri soko, en: Dounguouri soko}, alternatives: [ci-riz-blanc, ma-couscous-nature]}
advance:
  hours: 10
  fr: La veille, mettez les haricots blancs à tremper dans un grand saladier d’eau froide.
  en: The night before, put the white beans to soak in a large bowl of cold water.
art: {vessel: enamel, plating: beside, base: baguette, sauce: beans orange, toppings: [meat, pepper green]}
ingredients:
  - 400 g white_beans
  - 1 pinch potash | natron | natron
  - 650 g boneless_lamb | en gros morceaux | in large pieces
  - 3 onion | hachés | chopped
  - 1 green_pepper | en dés | diced
  - 1 red_pepper | en dés | diced
  - 4 tomato | concassées | chopped
  - 2 tbsp tomato_paste
  - 3 clove garlic | hachées | chopped
  - 0.5 tsp black_pepper
  - 3 tbsp vegetable_oil
  - 600 ml water | pour la sauce | for the sauce
  - 2 baguette for_starch
  - salt
steps:
  - fr: Égouttez les haricots blancs et couvrez-les largement d’eau fraîche. Faites-les bouillir à gros bouillons 10 min, ajoutez la potasse, puis laissez frémir 50 min.
    en: Drain the white beans and cover them generously with fresh water. Boil hard for 10 min, add the potash, then simmer for 50 min.
  - fr: Pendant ce temps, dorez le mouton 8 min dans l’huile, en cocotte. Ajoutez les oignons, les poivrons et l’ail et faites-les revenir 6 min.
    en: Meanwhile, brown the lamb in the oil in a heavy pot for 8 min. Add the onions, green pepper, red pepper and garlic and fry for 6 min.
  - fr: Ajoutez les tomates, le concentré de tomate, le poivre, du sel et l’eau. Couvrez et laissez mijoter jusqu’à ce que les haricots soient prêts.
    en: Add the tomatoes, tomato purée, black pepper, salt and water. Cover and simmer until the beans are ready.
  - fr: Versez les haricots égouttés dans la cocotte et poursuivez 40 min à feu doux, jusqu’à ce que la viande soit fondante et la sauce liée.
    en: Tip the drained beans into the casserole and cook on low heat for another 40 min, until the meat is very tender and the sauce has thickened.
  - fr: Coupez les baguettes en morceaux pour saucer.
    en: Cut the baguettes into pieces for mopping up the sauce.
    for_starch: true
