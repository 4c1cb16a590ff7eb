title: {fr: Jollof et stew de Freetown, en: Freetown jollof and stew}
summary:
  fr: Riz rouge servi avec un ragoût à part, presque tout en oignons, aux mariages et aux awujoh krio.
  en: Red rice served with a separate stew made almost wholly of onions, at weddings and Krio awujoh feasts.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 115
festive: true
frequency: sometimes
occasions: [ceremony, christmas, eid_fitr]
keeps: 1
freezes: true
goes_with: [ng-dodo, sl-ginger-beer]
art: {vessel: plate, plating: beside, base: rice orange, sauce: onion rust, toppings: [meat, cabbage]}
ingredients:
  - 520 g rice
  - 750 g beef | en morceaux | in chunks
  - 7 onion | émincés | sliced
  - 120 g tomato_paste
  - 2 scotch_bonnet optional | pilés | pounded
  - 2 tsp thyme
  - 300 g cabbage | en quartiers | in wedges
  - 6 tbsp vegetable_oil
  - 1.3 l water
  - salt
steps:
  - fr: Cuisez le bœuf 45 min à couvert dans l’eau salée. Gardez le bouillon et faites frire la viande 6 min dans l’huile.
    en: Cook the beef, covered, in the salted water for 45 min. Keep the broth and fry the meat in the oil for 6 min.
  - fr: Ajoutez les oignons, les piments, le thym et la moitié du concentré de tomate et laissez fondre 20 min.
    en: Add the onions, Scotch bonnets, thyme and half the tomato purée and let them soften for 20 min.
  - fr: Prélevez une louche de ce ragoût pour une autre marmite, avec le reste de concentré, le riz et assez de bouillon pour le recouvrir d’un doigt. Posez le chou dessus, couvrez et cuisez 30 min à feu très doux.
    en: Move a ladle of this stew to another pot, with the remaining purée, the rice and enough broth to cover it by a finger’s width. Lay the cabbage on top, cover and cook on very low heat for 30 min.
  - fr: Pendant ce temps, laissez le ragoût confire à petit feu. Servez-le sur le riz, le chou à côté.
    en: Meanwhile, let the stew turn jammy over low heat. Serve it on the rice, with the cabbage at the side.
