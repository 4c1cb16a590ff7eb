title: {fr: Foie et rognons sautés, en: Fried liver and kidneys}
summary:
  fr: La poêlée d’abats des rôtisseries de gare routière, mangée au pain avant de prendre le car.
  en: The pan of offal from bus-station grills, eaten with bread before catching the coach.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: sometimes
occasions: [eid_adha]
keeps: 0
art: {vessel: skillet, plating: beside, base: baguette, sauce: onion brown, toppings: [meat dark_brown, tomato]}
ingredients:
  - 300 g beef_liver
  - 200 g kidney
  - 2 tbsp vinegar
  - 2 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 1 tomato | en dés | diced
  - 0.5 tsp cumin
  - 2 pinch chilli_powder optional
  - 1 baguette
  - salt
steps:
  - fr: Ôtez le blanc des rognons, coupez-les en dés avec le foie et rincez-les dans de l’eau additionnée du vinaigre. Épongez.
    en: Core the kidneys, dice them with the liver and rinse in water with the vinegar added. Pat dry.
  - fr: Saisissez-les 4 min dans l’huile sur feu très vif.
    en: Sear them in the oil over very high heat for 4 min.
  - fr: Ajoutez les oignons, la tomate, le cumin et le piment et faites sauter 7 min, jusqu’à ce qu’il ne reste plus de rose.
    en: Add the onions, tomato, cumin and chilli and toss for 7 min, until no pink remains.
  - fr: Salez seulement maintenant et servez dans la baguette.
    en: Only now add salt, and serve in the baguette.
