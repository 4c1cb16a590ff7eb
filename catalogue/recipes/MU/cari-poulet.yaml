title: {fr: Cari poule, en: Mauritian chicken curry}
aliases: [kari poul, cari poulet]
summary:
  fr: Poulet et pommes de terre au massala, au thym et au caripoulé, le cari des repas de famille.
  en: Chicken and potatoes with masala, thyme and curry leaves, the curry of family meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
goes_with: [mu-chatini-coco, mu-achard-legumes]
starch: {side: mu-riz-blanc, dish: {fr: Cari poule, en: Mauritian chicken curry}, alternatives: [mu-farata-nature, mu-pain-maison]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth gold orange, toppings: [drumstick, potato], finish: herbs}
ingredients:
  - 800 g chicken | en petits morceaux | in small pieces
  - 2 potato | en quartiers | quartered
  - 1 onion | haché | chopped
  - 4 clove garlic | écrasées | crushed
  - 15 g ginger | écrasé | crushed
  - 3 tbsp curry_powder
  - 2 sprig curry_leaves
  - 3 sprig thyme
  - 2 tomato | hachées | chopped
  - 2 tbsp vegetable_oil
  - 280 g basmati_rice for_starch
  - salt
steps:
  - fr: Faites revenir 4 min dans l’huile l’oignon, l’ail, le gingembre, le thym et les feuilles de curry.
    en: Fry the onion, garlic, ginger, thyme and curry leaves in the oil for 4 min.
  - fr: Ajoutez le curry en poudre mouillé en pâte et les tomates ; remuez 5 min, jusqu’à ce que l’huile ressorte.
    en: Add the curry powder, wetted to a paste, and the tomatoes; stir for 5 min, until the oil comes out.
  - fr: Enrobez-en le poulet salé et les pommes de terre, mouillez à mi-hauteur et laissez cuire à couvert 35 min à feu doux, jusqu’à ce que le jus de la viande soit clair.
    en: Coat the salted chicken and the potatoes in it, add water to halfway and cook, covered, for 35 min over low heat, until the meat juices run clear.
  - fr: Pendant ce temps, cuisez le riz 11 min à grande eau salée et égouttez-le.
    en: Meanwhile, boil the rice in plenty of salted water for 11 min and drain.
    for_starch: true
  - fr: Écrasez un morceau de pomme de terre dans la sauce avant de servir.
    en: Crush a piece of potato into the sauce before serving.
