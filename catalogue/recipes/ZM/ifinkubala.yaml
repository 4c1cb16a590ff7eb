title: {fr: Ifinkubala, en: Ifinkubala}
aliases: [vinkubala, finkubala]
summary:
  fr: Chenilles séchées, frites puis roulées dans l’oignon et la tomate, un accompagnement recherché du nshima.
  en: Dried caterpillars, fried and then rolled in onion and tomato, a sought-after relish for nshima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 2
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: Ifinkubala, en: Ifinkubala}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: calabash, plating: beside, base: ball, sauce: onion rust, toppings: [small_fish dark_brown, tomato]}
ingredients:
  - 160 g dried_caterpillars
  - 3 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 3 tomato | hachées | chopped
  - 1 bird_chilli optional | haché | chopped
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Laissez les chenilles séchées 20 min dans de l’eau très chaude, puis rincez-les en les frottant.
    en: Leave the dried caterpillars in very hot water for 20 min, then rub and rinse them.
  - fr: Faites-les bouillir 20 min dans une eau propre et salée, et égouttez-les.
    en: Boil them for 20 min in clean salted water, and drain.
  - fr: "Pendant ce temps, préparez le nshima : le tiers de la farine de maïs bout 12 min dans l’eau, puis on y bat le reste. Gardez-le au chaud, couvert."
    en: "Meanwhile, make the nshima: a third of the maize flour boils in the water for 12 min, then the rest is beaten in. Keep it hot, covered."
    for_starch: true
  - fr: Faites frire les chenilles 7 min dans l’huile, jusqu’à ce qu’elles soient fermes.
    en: Fry the caterpillars in the oil for 7 min, until firm.
  - fr: Ajoutez les oignons, les tomates et le piment, et remuez 8 min, jusqu’à ce que la sauce les enrobe.
    en: Add the onions, tomatoes and chilli, and stir for 8 min, until the sauce coats them.
