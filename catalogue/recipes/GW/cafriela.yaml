title: {fr: Cafriela de poulet, en: Chicken cafriela}
aliases: [galinha à cafriela, frango cafriela]
summary:
  fr: Poulet cuit au citron, grillé, puis remis dans son jus aux oignons, la vedette des fêtes et du carnaval.
  en: Chicken cooked in lemon, grilled, then returned to its oniony juices, the star of parties and carnival.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
festive: true
frequency: sometimes
occasions: [ceremony, christmas]
keeps: 3
freezes: true
goes_with: [gw-sumo-de-cabaceira]
advance:
  hours: 4
  fr: Gardez le poulet au réfrigérateur dans le jus des citrons, avec l’ail et les piments pilés et du sel.
  en: Keep the chicken in the fridge in the lemon juice, with the pounded garlic and chillies and salt.
art: {vessel: clay, plating: beside, base: rice, sauce: onion yellow, toppings: [drumstick brown, lime yellow]}
ingredients:
  - 1.1 kg chicken | en quarts | quartered
  - 3 lemon
  - 6 clove garlic
  - 3 bird_chilli optional
  - 40 g butter
  - 2 onion | en rondelles | in rings
  - 300 g rice
  - salt
steps:
  - fr: Étuvez le poulet 28 min à couvert avec sa marinade, la moitié du beurre et un fond d’eau.
    en: Stew the chicken, covered, for 28 min with its marinade, half the butter and a splash of water.
  - fr: Égouttez-le et marquez-le 12 min sur des braises vives, jusqu’à ce qu’il soit bien doré et que son jus soit clair.
    en: Drain it and char it over hot embers for 12 min, until well browned and the juices run clear.
  - fr: Pendant ce temps, faites bouillir le riz 12 min, et cuisez les oignons 10 min dans le jus de la cocotte avec le reste du beurre.
    en: Meanwhile, boil the rice for 12 min, and cook the onions in the pot juices with the remaining butter for 10 min.
  - fr: Retournez le poulet 3 min dans cette sauce et servez avec le riz égoutté.
    en: Turn the chicken in this sauce for 3 min and serve with the drained rice.
