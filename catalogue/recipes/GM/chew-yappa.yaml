title: {fr: Chew yappa, en: Chew yappa}
aliases: [chew i yappa, chu yapa]
summary:
  fr: Le ragoût de bœuf gambien, aux oignons et à la tomate, relevé de moutarde et servi sur du riz.
  en: Gambian beef stew with onions and tomato, sharpened with mustard and served over rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: sometimes
keeps: 3
freezes: true
goes_with: [sn-bissap]
starch: {side: ci-riz-blanc, dish: {fr: Chew yappa, en: Chew yappa}, alternatives: [sn-thiere-nature, gn-fonio-nature, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion rust, toppings: [meat, aubergine light_green]}
ingredients:
  - 500 g beef | en bouchées | in bite-sized pieces
  - 3 clove garlic | pilé | pounded
  - 1 tbsp mustard
  - 1 tbsp vinegar
  - 0.5 tsp black_pepper
  - 4 tbsp vegetable_oil
  - 3 onion | en rondelles | in rings
  - 3 tomato | pilées | pounded
  - 2 tbsp tomato_paste
  - 2 african_aubergine
  - 1 scotch_bonnet optional
  - 400 g rice for_starch
  - salt
steps:
  - fr: Malaxez le bœuf avec l’ail, la moutarde, le vinaigre, le poivre et du sel, puis faites-le frire 10 min dans l’huile.
    en: Work the garlic, mustard, vinegar, pepper and salt into the beef, then fry it in the oil for 10 min.
  - fr: Ajoutez les tomates et le concentré, couvrez d’eau et laissez cuire 50 min sous un couvercle, à petit feu.
    en: Add the tomatoes and tomato purée, cover with water and cook under a lid on a low flame for 50 min.
  - fr: Ajoutez les oignons, les aubergines et le piment entiers, et faites épaissir 25 min à découvert.
    en: Add the onions and the whole aubergines and Scotch bonnet, and thicken uncovered for 25 min.
  - fr: Pendant ce temps, lavez le riz et cuisez-le 18 min à couvert dans deux fois son volume d’eau frémissante salée.
    en: Meanwhile, wash the rice and cook it, covered, for 18 min in twice its volume of simmering salted water.
    for_starch: true
