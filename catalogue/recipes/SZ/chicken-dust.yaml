title: {fr: Chicken dust, en: Chicken dust}
summary:
  fr: Quarts de poulet grillés au bord de la route, d’où leur surnom, avec du pap et une salade de chou.
  en: Chicken quarters grilled by the dusty roadside, hence the name, with pap and a cabbage salad.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 2
starch: {side: za-stywe-pap, dish: {fr: Chicken dust, en: Chicken dust}, alternatives: [za-sliced-bread]}
art: {vessel: board, plating: beside, base: mash white, toppings: [drumstick, cabbage]}
ingredients:
  - 1.3 kg chicken | en quarts | quartered
  - 1 tbsp paprika
  - 1 tsp garlic_powder
  - 0.5 tsp chilli_powder optional
  - 2 tbsp vinegar
  - 1 tbsp vegetable_oil
  - 300 g cabbage
  - 1 carrot
  - 2 tbsp mayonnaise
  - 320 g maize_flour for_starch
  - 1 tsp salt
steps:
  - fr: Entaillez le poulet jusqu’à l’os et massez-le avec le paprika, l’ail en poudre, le piment, le sel, le vinaigre et l’huile. Laissez-le 20 min au frais.
    en: Slash the chicken to the bone and massage it with the paprika, garlic powder, chilli powder, salt, vinegar and oil. Leave it in the fridge for 20 min.
  - fr: Grillez-le 40 min sur des braises moyennes en le tournant souvent, jusqu’à ce que le jus de la jointure soit clair.
    en: Grill it over medium coals for 40 min, turning often, until the juices at the joint are clear.
  - fr: Pendant ce temps, cuisez au coin du feu la farine de maïs dans deux fois son volume d’eau, 25 min, pour un pap bien compact.
    en: Meanwhile, cook the maize flour at the edge of the fire in twice its volume of water, 25 min, for a good solid pap.
    for_starch: true
  - fr: Râpez le chou et la carotte, liez-les de mayonnaise et posez-en une cuillerée près de chaque quart.
    en: Grate the cabbage and carrot, bind with the mayonnaise and put a spoonful by each quarter.
