title: {fr: Domoda aux boulettes de yaboy, en: Domoda with yaboy fish balls}
aliases: [domoda boulettes, domoda dieune]
summary:
  fr: Des boulettes de sardinelle dans la sauce acidulée liée à la farine, la version économique du domoda.
  en: Sardinella balls in the tart, flour-thickened sauce, the thrifty version of domoda.
type: main
meals: [lunch]
servings: 4
minutes: 80
frequency: everyday
keeps: 2
goes_with: [sn-sauce-kaani]
starch: {side: sn-riz-blanc, dish: {fr: Domoda aux boulettes de yaboy, en: Domoda with yaboy fish balls}, alternatives: [gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth orange, toppings: [meatball, carrot]}
ingredients:
  - 800 g sardine | yaboy, écaillées et vidées | yaboy, scaled and gutted
  - 40 g breadcrumbs
  - 3 clove garlic
  - 0.5 tsp black_pepper
  - 0.75 tsp salt | pour les boulettes | for the fish balls
  - 4 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 70 g tomato_paste
  - 1 l water | pour la sauce | for the sauce
  - 2 carrot | en tronçons | in chunks
  - 1 sweet_potato | pelée, en quartiers | peeled and quartered
  - 1 scotch_bonnet optional
  - 35 g wheat_flour
  - 2 tbsp vinegar
  - 0.75 tsp salt | pour la sauce | for the sauce
  - 500 g broken_rice for_starch
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Ouvrez les sardines, retirez l’arête et la peau, et pilez la chair très finement avec la chapelure, l’ail, le poivre et le sel. Roulez de petites boulettes.
    en: Open the sardines, pull out the backbone, skin them and pound the flesh very finely with the breadcrumbs, garlic, pepper and salt. Roll into small balls.
  - fr: Raffermissez-les 6 min dans l’huile à feu moyen et retirez-les. Faites revenir à leur place les oignons et le concentré de tomate 5 min.
    en: Firm them up in the oil over medium heat for 6 min and lift them out. Fry the onions and tomato purée in their place for 5 min.
  - fr: Ajoutez l’eau, les carottes, la patate douce, le piment entier et le sel de la sauce ; laissez bouillir 20 min à couvert.
    en: Add the water, carrots, sweet potato, whole Scotch bonnet and the salt for the sauce; boil, covered, for 20 min.
  - fr: Pendant ce temps, rincez le riz et donnez-lui 18 min de cuisson douce, à couvert, dans une fois et demie son volume d’eau salée.
    en: Meanwhile, rinse the rice and cook it gently for 18 min, covered, in one and a half times its volume of salted water.
    for_starch: true
  - fr: Délayez la farine dans un peu d’eau froide et incorporez-la à la sauce. Remettez les boulettes, laissez épaissir 12 min à feu doux et terminez par le vinaigre.
    en: Mix the flour with a little cold water and stir it into the sauce. Return the fish balls, let it thicken on low heat for 12 min and finish with the vinegar.
