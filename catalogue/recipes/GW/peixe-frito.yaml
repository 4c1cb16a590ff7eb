title: {fr: Poisson frit et riz, en: Fried fish and rice}
aliases: [peixe frito com arroz]
summary:
  fr: Du mulet frit et des oignons au citron sur le riz nature, le repas courant de Bissau.
  en: Fried mullet and lemony onions over plain rice, a common meal in Bissau.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: rice, sauce: onion gold, toppings: [fish, lime yellow]}
ingredients:
  - 800 g mullet | petits, écaillés et vidés | small, scaled and gutted
  - 3 clove garlic
  - 2 bird_chilli optional
  - 2 lemon
  - 6 tbsp vegetable_oil
  - 3 onion | en rondelles | in rings
  - 400 g rice
  - salt
steps:
  - fr: Pilez l’ail et les piments avec du sel et la moitié du jus des citrons. Faites pénétrer dans les mulets entaillés et attendez 10 min.
    en: Pound the garlic and chillies with salt and half the lemon juice. Work this into the slashed mullet and wait 10 min.
  - fr: Pendant ce temps, mettez le riz sur feu doux dans deux fois son volume d’eau, pour 18 min à couvert.
    en: Meanwhile, set the rice over low heat in twice its volume of water, for 18 min with the lid on.
  - fr: Épongez les poissons et poêlez-les 5 min par face dans l’huile chaude, jusqu’à ce qu’ils soient croustillants et cuits à l’arête.
    en: Blot the fish and shallow-fry in the hot oil for 5 min a side, until crisp and cooked to the bone.
  - fr: Remplacez-les par les oignons, remuez 6 min, déglacez avec le reste du jus et versez sur le poisson et le riz.
    en: Swap them for the onions, stir for 6 min, add the remaining juice and pour over the fish and rice.
