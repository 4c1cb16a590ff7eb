title: {fr: Mbatatesi à la tomate, en: Mbatatesi with tomato}
aliases: [kachewere, mbatata ya kachewere]
summary:
  fr: Pommes de terre de Ntcheu cuites dans la tomate jusqu’à l’épaissir, un déjeuner qui change du nsima.
  en: Ntcheu potatoes cooked in tomato until they thicken it, a lunch that makes a change from nsima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: pool, sauce: chunky red, toppings: [potato, pepper]}
ingredients:
  - 1.4 kg potato
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 1 green_pepper | en dés | diced
  - 5 tomato | hachées | chopped
  - 400 ml water
  - salt
steps:
  - fr: Épluchez les pommes de terre, coupez-les en gros morceaux et faites-les bouillir 12 min dans l’eau salée, à couvert.
    en: Peel the potatoes, cut them into big chunks and boil in the salted water for 12 min, covered.
  - fr: Sans les égoutter, ajoutez les tomates, l’oignon, le poivron et l’huile.
    en: Without draining them, add the tomatoes, onion, green pepper and oil.
  - fr: Cuisez 15 min à découvert en secouant la casserole, jusqu’à ce que les angles s’émoussent et que la sauce colle aux morceaux.
    en: Cook uncovered for 15 min, shaking the pan, until the corners blunt and the sauce clings to the pieces.
