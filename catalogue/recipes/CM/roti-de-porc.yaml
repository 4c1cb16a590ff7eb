title: {fr: Rôti de porc à la camerounaise, en: Cameroonian pot-roast pork}
aliases: [porc rôti, rôti de porc]
summary:
  fr: Morceaux de porc rissolés puis confits à la marmite dans les condiments verts, pour Noël et les réunions.
  en: Pork pieces browned and then pot-roasted in green seasoning, for Christmas and family meetings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 90
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 3
freezes: true
starch: {side: cm-plantains-bouillis, dish: {fr: Rôti de porc à la camerounaise, en: Cameroonian pot-roast pork}, alternatives: [cm-plantains-frits, ci-riz-blanc, cm-baton-de-manioc]}
art: {vessel: plate, plating: beside, base: tubers gold, sauce: onion caramel, toppings: [meat caramel, carrot], finish: herbs}
ingredients:
  - 1.1 kg pork | en gros morceaux | in large pieces
  - 3 onion
  - 4 tomato
  - 1 leek
  - 3 sprig celery
  - 5 clove garlic
  - 2 carrot
  - 2 bay_leaf
  - 1 tsp white_pepper
  - 2 tbsp vegetable_oil
  - 6 ripe_plantain for_starch
  - salt
steps:
  - fr: Mixez le poireau, le céleri, l’ail et le poivre blanc. Mettez cette purée dans une cocotte avec le porc, le laurier, du sel et de l’eau à mi-hauteur, et cuisez 35 min.
    en: Blend the leek, celery, garlic and white pepper. Put the purée in a casserole with the pork, bay leaves, salt and water to halfway, and cook for 35 min.
  - fr: Réservez le jus, puis faites rissoler la viande 10 min dans l’huile sur toutes ses faces.
    en: Pour off and keep the juices, then brown the meat on all sides in the oil for 10 min.
  - fr: Ajoutez les oignons, les tomates et les carottes en rondelles, puis le jus. Laissez confire 30 min à feu doux, jusqu’à ce que la sauce colle aux morceaux.
    en: Add the sliced onions, tomatoes and carrots, then the juices. Cook down for 30 min over low heat, until the sauce clings to the meat.
  - fr: Pendant ce temps, cuisez les plantains 20 min à la vapeur et disposez-les, pelés, autour du rôti.
    en: Meanwhile, steam the plantains for 20 min and arrange them, peeled, around the pork.
    for_starch: true
