title: {fr: Bitoque, en: Bitoque}
aliases: [bife com ovo a cavalo]
summary:
  fr: Steak mince à l’ail coiffé d’un œuf au plat, le plat du jour des cantines de Luanda.
  en: A thin garlic steak topped with a fried egg, the dish of the day in Luanda’s lunch rooms.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: plate, plating: beside, base: rice, sauce: onion brown, toppings: [poached_egg, chop, tomato]}
ingredients:
  - 4 slice beef_steak
  - 4 egg
  - 4 clove garlic
  - 1 onion
  - 1 bay_leaf
  - 1 tbsp vinegar
  - 3 tbsp vegetable_oil
  - 280 g rice
  - 2 tomato
  - salt
steps:
  - fr: Couvrez le riz du double d’eau salée et laissez-le cuire seul 17 min.
    en: Cover the rice with double the salted water and leave it to cook by itself for 17 min.
  - fr: Pendant ce temps, aplatissez les steaks, frottez-les d’ail et de sel, et saisissez-les 2 min par face dans la moitié de l’huile.
    en: Meanwhile, flatten the steaks, rub with the garlic and salt, and sear for 2 min a side in half the oil.
  - fr: Remplacez-les par l’oignon et le laurier, faites revenir 5 min et déglacez avec le vinaigre et un peu d’eau.
    en: Replace them with the onion and bay leaf, fry for 5 min and deglaze with the vinegar and a little water.
  - fr: Faites frire les œufs 3 min dans le reste d’huile. Posez-les sur la viande saucée, avec le riz et les tomates tranchées.
    en: Fry the eggs for 3 min in the remaining oil. Set them on the sauced meat, with the rice and sliced tomatoes.
