title: {fr: Bitoque, en: Bitoque}
aliases: [bife com ovo a cavalo]
summary:
  fr: Steak mince à l’ail coiffé d’un œuf au plat, avec riz et frites, un héritage portugais des cantines de Luanda.
  en: A thin garlic steak topped with a fried egg, with rice and chips, a Portuguese legacy in Luanda’s lunch rooms.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 0
art: {vessel: plate, plating: beside, base: fries, sauce: onion brown, toppings: [poached_egg, chop, tomato]}
ingredients:
  - 4 slice beef_steak
  - 4 egg
  - 4 clove garlic
  - 1 onion | haché | chopped
  - 1 bay_leaf
  - 1 tbsp vinegar
  - 3 tbsp vegetable_oil
  - 200 g rice
  - 500 g potato
  - 600 ml vegetable_oil for_frying
  - 2 tomato
  - salt
steps:
  - fr: Cuisez le riz 17 min à couvert dans deux fois son volume d’eau salée.
    en: Cook the rice, covered, for 17 min in twice its volume of salted water.
  - fr: Pendant ce temps, taillez les pommes de terre pelées en bâtonnets, séchez-les et faites-les frire 10 min par fournée dans le bain d’huile à 175 °C. Égouttez bien.
    en: Meanwhile, cut the peeled potatoes into chips, dry them and fry for 10 min per batch in the frying oil at 175 °C. Drain well.
  - fr: Aplatissez les steaks, frottez-les d’ail écrasé et de sel, et saisissez-les 2 min par face dans la moitié des cuillerées d’huile.
    en: Flatten the steaks, rub with the crushed garlic and salt, and sear for 2 min a side in half the spoonfuls of oil.
  - fr: Remplacez-les par l’oignon et le laurier, faites revenir 5 min et déglacez avec le vinaigre et un peu d’eau.
    en: Replace them with the onion and bay leaf, fry for 5 min and deglaze with the vinegar and a little water.
  - fr: Faites frire les œufs 3 min dans le reste d’huile. Posez-les sur la viande nappée de sauce, avec le riz, les frites et les tomates tranchées.
    en: Fry the eggs for 3 min in the remaining oil. Set them on the sauced meat, with the rice, chips and sliced tomatoes.
