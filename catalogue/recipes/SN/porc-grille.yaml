title: {fr: Porc grillé aux oignons, en: Grilled pork with onions}
summary:
  fr: Travers marinés au vinaigre puis grillés, un plat de fête des familles chrétiennes de la Petite Côte et de Casamance.
  en: Ribs marinated in vinegar and then grilled, a feast dish of Christian families on the Petite Côte and in Casamance.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: regional
occasions: [christmas, easter]
keeps: 2
starch: {side: sn-pain, dish: {fr: Porc grillé aux oignons, en: Grilled pork with onions}, alternatives: [ma-frites]}
advance:
  hours: 6
  fr: Laissez les travers de porc au frais avec le vinaigre, l’ail écrasé, le poivre, le laurier et du sel.
  en: Leave the pork ribs in the fridge with the vinegar, crushed garlic, pepper, bay leaves and salt.
art: {vessel: board, plating: beside, base: baguette, toppings: [chop caramel, onion gold, chilli]}
ingredients:
  - 900 g pork_ribs
  - 4 tbsp vinegar
  - 5 clove garlic
  - 1 tsp black_pepper
  - 2 bay_leaf
  - 3 onion | émincés | sliced
  - 1 tbsp mustard
  - 2 bird_chilli optional | hachés | chopped
  - 1 baguette for_starch
  - salt
steps:
  - fr: Mettez le porc et sa marinade dans une cocotte avec un fond d’eau et étuvez 35 min à couvert.
    en: Put the pork and its marinade in a casserole with a little water and cook, covered, for 35 min.
  - fr: Égouttez les travers et grillez-les 18 min sur des braises moyennes ou sous le gril du four, jusqu’à ce qu’ils soient croustillants.
    en: Drain the ribs and grill them over medium embers or under the grill for 18 min, until crisp.
  - fr: Pendant ce temps, cuisez les oignons 12 min dans le jus de la cocotte avec la moutarde et les piments.
    en: Meanwhile, cook the onions in the casserole juices with the mustard and chillies for 12 min.
  - fr: Tranchez entre les os. Servez avec les oignons.
    en: Cut between the bones. Serve with the onions.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
