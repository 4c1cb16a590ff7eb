title: {fr: Poivrons farcis à la kefta, en: Peppers stuffed with kefta}
aliases: [felfla maamra, فلفلة معمرة]
summary:
  fr: Poivrons garnis de riz et de viande au cumin, mijotés en tajine dans la tomate pendant l’été.
  en: Peppers filled with rice and cumin mince, simmered with tomato in a tagine in summer.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 1
freezes: true
goes_with: [ma-salade-marocaine]
art: {vessel: tagine, plating: pool, sauce: smooth red, toppings: [stuffed_vegetable green], finish: herbs}
ingredients:
  - 8 green_pepper
  - 300 g minced_beef
  - 250 g rice
  - 5 tomato | râpées | grated
  - 3 clove garlic | écrasé | crushed
  - 1 bunch fresh_coriander | hachée | chopped
  - 2 tsp cumin
  - 2 tsp paprika
  - 3 tbsp olive_oil
  - 200 ml water
  - 1.5 tsp salt
steps:
  - fr: Précuisez le riz 8 min à l’eau bouillante et rafraîchissez-le. Décalottez et épépinez les poivrons.
    en: Parboil the rice for 8 min and cool it under the tap. Cut the caps off the peppers and seed them.
  - fr: Mêlez le riz au bœuf haché, à la coriandre, au cumin, au paprika et à un quart des tomates. Salez, remplissez les poivrons et fixez leur chapeau avec une pique.
    en: Mix the rice with the minced beef, coriander, cumin, paprika and a quarter of the tomatoes. Season, fill the peppers and pin the caps back on with cocktail sticks.
  - fr: Faites frémir 5 min le reste des tomates avec l’huile, l’ail et l’eau, puis couchez-y les poivrons.
    en: Simmer the remaining tomatoes with the oil, garlic and water for 5 min, then lay in the peppers.
  - fr: Couvrez et cuisez 40 min à feu doux en les retournant une fois, jusqu’à ce qu’ils s’affaissent et que la farce soit cuite à cœur.
    en: Cover and cook gently for 40 min, turning once, until they slump and the filling is cooked through.
