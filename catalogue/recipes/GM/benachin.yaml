title: {fr: Benachin, en: Benachin}
aliases: [benna cin, Gambian jollof]
summary:
  fr: Le riz « une seule marmite » de toutes les cérémonies gambiennes, au bœuf, au laurier et au basilic.
  en: The “one pot” rice of every Gambian ceremony, with beef, bay and basil.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 130
festive: true
frequency: everyday
occasions: [ceremony, eid_fitr]
keeps: 1
goes_with: [sn-bissap, sn-beugueudj]
art: {vessel: enamel, plating: crown, base: rice red, toppings: [meat, pumpkin, aubergine, pepper green]}
ingredients:
  - 750 g beef | en morceaux | in pieces
  - 2 tbsp vinegar
  - 4 clove garlic
  - 6 tbsp vegetable_oil
  - 3 onion
  - 4 tomato
  - 0.5 scotch_bonnet optional
  - 70 g tomato_paste
  - 3 bay_leaf
  - 400 g pumpkin | en tranches | in wedges
  - 1 aubergine | en quartiers | quartered
  - 540 g rice
  - 1 green_pepper | en anneaux | in rings
  - 4 sprig basil
  - salt
steps:
  - fr: Frottez le bœuf de vinaigre et de sel, puis faites-le frire 12 min dans l’huile, jusqu’à ce qu’il soit brun foncé.
    en: Rub the beef with the vinegar and salt, then fry it in the oil for 12 min, until dark brown.
  - fr: Pilez les oignons, l’ail, les tomates et le piment. Ajoutez-les avec le concentré et remuez 15 min à feu moyen.
    en: Pound the onions, garlic, tomatoes and Scotch bonnet. Add them with the tomato purée and stir over medium heat for 15 min.
  - fr: Couvrez bien d’eau et cuisez 35 min avec le laurier, puis 18 min avec le potiron et l’aubergine. Retirez les légumes.
    en: Cover well with water and cook for 35 min with the bay leaves, then 18 min with the pumpkin and aubergine. Take out the vegetables.
  - fr: Ajustez le bouillon à un peu moins de deux fois le volume du riz. Versez le riz parmi la viande, posez le poivron et le basilic dessus et laissez cuire à couvert 28 min à feu très doux.
    en: Adjust the broth to a little under twice the volume of the rice. Stir the rice in among the meat, lay the green pepper and basil on top and cook, covered, for 28 min on very low heat.
  - fr: Renversez dans un grand bol et répartissez les légumes devant chaque convive.
    en: Turn into a wide bowl and place some vegetables in front of each person.
