title: {fr: Chou à la tomate et phaletshe, en: Cabbage with phaletshe}
summary:
  fr: Le chou fondu à l’oignon et à la tomate des jours sans viande.
  en: Cabbage cooked down with onion and tomato, for days without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
starch: {side: za-stywe-pap, dish: {fr: Chou à la tomate, en: Cabbage with tomato}, alternatives: [bw-bogobe, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: mash white, sauce: leafy light_green, toppings: [tomato]}
ingredients:
  - 750 g cabbage | en fines lanières | finely shredded
  - 1 onion | émincé | sliced
  - 2 tomato | en dés | diced
  - 3 tbsp vegetable_oil
  - 360 g maize_flour for_starch
  - black_pepper
  - salt
steps:
  - fr: Faites grésiller l’oignon 3 min dans l’huile, puis ajoutez le chou par poignées, à mesure qu’il s’affaisse.
    en: Sizzle the onion in the oil for 3 min, then add the cabbage in handfuls as it sinks.
  - fr: Pendant ce temps, incorporez la farine de maïs à deux fois son volume d’eau bouillante et laissez ce phaletshe 20 min sur le feu le plus doux.
    en: Meanwhile, work the maize flour into twice its volume of boiling water and leave this phaletshe on the gentlest heat for 20 min.
    for_starch: true
  - fr: Ajoutez les tomates, du sel et du poivre et cuisez 15 min en remuant, jusqu’à ce que le chou soit doux et sans jus.
    en: Add the tomatoes, salt and black pepper and cook for 15 min, stirring, until the cabbage is sweet and no juice is left.
