title: {fr: Riz gras burkinabè, en: Burkinabè riz gras}
aliases: [riz au gras]
summary:
  fr: Riz cuit dans le bouillon tomaté du bœuf, sans lequel il n’y a ni baptême ni mariage.
  en: Rice cooked in a tomato and beef broth, without which there is no naming day or wedding.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 100
festive: true
frequency: everyday
occasions: [ceremony, eid_fitr, christmas]
keeps: 1
goes_with: [bf-salade-de-crudites, bf-zoom-koom]
art: {vessel: enamel, plating: crown, base: rice rust, toppings: [meat, cabbage, aubergine cream, carrot]}
ingredients:
  - 650 g parboiled_rice
  - 700 g beef | en morceaux | in chunks
  - 2 onion | émincés | sliced
  - 4 tomato | écrasées | crushed
  - 70 g tomato_paste
  - 4 clove garlic
  - 0.5 bunch parsley
  - 400 g cabbage
  - 3 african_aubergine
  - 2 carrot
  - 6 tbsp vegetable_oil
  - 1.7 l water
  - salt
steps:
  - fr: Faites frire le bœuf 10 min dans l’huile. Ajoutez oignons, tomates et concentré de tomate et laissez foncer 10 min.
    en: Fry the beef in the oil for 10 min. Add the onions, tomatoes and tomato purée and let them darken for 10 min.
  - fr: Mouillez avec l’eau, salez et cuisez 25 min à couvert.
    en: Pour in the water, season and cook under a lid for 25 min.
  - fr: Pochez-y 15 min le chou, les aubergines et les carottes en gros morceaux, puis mettez-les de côté.
    en: Poach the cabbage, aubergines and carrots in it in large pieces for 15 min, then put them aside.
  - fr: Ajoutez l’ail pilé avec le persil, puis le riz rincé. Quand le liquide affleure, couvrez et laissez cuire 25 min à feu très doux.
    en: Add the garlic pounded with the parsley, then the rinsed rice. Once the liquid is level with it, cover and turn the heat to its lowest for 25 min.
  - fr: Reposez les légumes sur le riz 5 min pour les réchauffer, puis renversez dans un grand plat.
    en: Sit the vegetables on the rice for 5 min to reheat, then turn out into a large dish.
