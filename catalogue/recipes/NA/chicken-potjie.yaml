title: {fr: Potjie de poulet, en: Chicken potjie}
summary:
  fr: Poulet et légumes étagés dans la marmite en fonte, le repas du week-end autour du feu.
  en: Chicken and vegetables layered in the iron pot, the weekend meal round the fire.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 100
festive: true
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Potjie de poulet, en: Chicken potjie}, alternatives: [za-stywe-pap, na-macaroni]}
art: {vessel: pot, plating: pool, sauce: chunky gold, toppings: [drumstick, pumpkin, carrot, green_beans]}
ingredients:
  - 1.4 kg chicken_thigh
  - 2 tbsp vegetable_oil
  - 2 onion | en quartiers | quartered
  - 1 tin tinned_tomatoes
  - 3 tbsp chutney
  - 200 ml water
  - 3 carrot
  - 500 g butternut
  - 250 g green_beans
  - 480 g rice for_starch
  - black_pepper
  - salt
steps:
  - fr: Dans une cocotte posée sur les braises, dorez le poulet et les oignons 15 min dans l’huile, avec sel et poivre.
    en: In an iron pot set over coals, brown the chicken and onions in the oil for 15 min, with salt and black pepper.
  - fr: Ajoutez les tomates, le chutney et l’eau, et laissez murmurer 25 min à couvert.
    en: Add the tomatoes, chutney and water, and let it murmur under the lid for 25 min.
  - fr: Disposez en couches les carottes, la courge butternut en gros cubes et les haricots verts. Salez et refermez 40 min ; on ne remue qu’au moment de servir.
    en: Arrange the carrots, the butternut squash in big cubes and the green beans in layers. Season and close for 40 min; it is stirred only when served.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans le double de son volume d’eau salée.
    en: Meanwhile, cook the rice under a lid for 18 min in double its volume of salted water.
    for_starch: true
