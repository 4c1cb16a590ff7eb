title: {fr: Ayimolou, en: Ayimolou}
summary:
  fr: Riz aux haricots sous une friture de piment sombre, l’ébéssé, le petit-déjeuner des conducteurs de zémidjan.
  en: Rice and beans under a dark fried pepper sauce, ébéssé, the breakfast of motorbike taxi riders.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 1
same_as: bj-atassi
art: {vessel: enamel, plating: beside, base: rice caramel, sauce: minced rust, toppings: [beans, onion]}
ingredients:
  - 150 g black_eyed_peas | rouges si possible | red if possible
  - 230 g rice
  - 1.3 l water
  - 2 onion | émincés | sliced
  - 70 g tomato_paste
  - 15 g ginger | râpé | grated
  - 1.5 tsp chilli_powder optional
  - 4 tbsp vegetable_oil
  - 30 g gari optional
  - salt
steps:
  - fr: Portez le niébé et l’eau à forte ébullition 10 min, puis laissez frémir 25 min.
    en: Bring the beans and water to a hard boil for 10 min, then simmer for 25 min.
  - fr: Mêlez-y le riz lavé et salez ; le jus doit le dépasser d’un doigt. Laissez cuire 25 min à couvert et à feu doux.
    en: Stir in the washed rice and season; the liquid should cover it by a finger’s width. Cook for 25 min on low, covered.
  - fr: Pendant ce temps, faites confire dans l’huile les oignons, le gingembre, le concentré de tomate et le piment, 20 min à feu doux, jusqu’à obtenir un rouge presque brun.
    en: Meanwhile, cook the onions, ginger, tomato purée and chilli powder in the oil on low for 20 min, to a red that is almost brown.
  - fr: Déposez une cuillerée de cette friture sur chaque part et saupoudrez de gari.
    en: Put a spoonful of this on each helping and sprinkle with the gari.
