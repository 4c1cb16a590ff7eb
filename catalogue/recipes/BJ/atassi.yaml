title: {fr: Atassi, en: Atassi}
aliases: [watché, atassi et dja]
summary:
  fr: Riz et haricots cuits ensemble sous une friture de tomate très réduite, servis dès le matin par les bonnes dames.
  en: Rice and beans cooked together under deeply reduced fried tomato, served from early morning at street stalls.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: beside, base: rice tan, sauce: minced crimson orange, toppings: [egg, beans brown]}
ingredients:
  - 160 g black_eyed_peas | rouge | red
  - 260 g rice
  - 1 pinch potash
  - 6 tomato
  - 2 onion
  - 2 clove garlic
  - 1 tsp chilli_powder optional
  - 5 tbsp vegetable_oil
  - 4 egg
  - 2 tbsp gari optional
  - salt
steps:
  - fr: Couvrez largement le niébé d’eau et faites-le bouillir vivement 10 min avec la potasse, puis 30 min à feu doux ; il doit rester entier.
    en: Cover the black-eyed beans generously with water and boil briskly with the potash for 10 min, then on low for 30 min; they should stay whole.
  - fr: Versez le riz dans cette eau brune, qui doit le dépasser d’une phalange. Salez et cuisez 22 min à l’étouffée.
    en: Pour the rice into this brown water, which should stand a knuckle above it. Season and cook, tightly covered, for 22 min.
  - fr: Pendant ce temps, préparez le dja en laissant frire 20 min dans l’huile les tomates et l’ail écrasés, les oignons émincés et le piment, jusqu’à obtenir un rouge sombre.
    en: Meanwhile, make the dja by frying the crushed tomatoes and garlic, sliced onions and chilli powder in the oil for 20 min, until dark red.
  - fr: Faites durcir les œufs 9 min. Servez l’atassi avec le dja, les œufs et un voile de gari.
    en: Hard-boil the eggs for 9 min. Serve the atassi with the dja, the eggs and a dusting of gari.
