title: {fr: Foie aux oignons et pain, en: Liver and onions with bread}
summary:
  fr: Foie de bœuf sauté à la tomate, le plat de viande le plus rapide et le moins cher de ce pays d’élevage.
  en: Beef liver fried with tomato, the quickest and cheapest meat dish in this cattle country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 2
starch: {side: sn-pain, dish: {fr: Foie aux oignons, en: Liver and onions}, alternatives: [za-stywe-pap, na-macaroni]}
art: {vessel: skillet, plating: pool, sauce: onion brown, toppings: [meat, tomato]}
ingredients:
  - 550 g beef_liver
  - 3 tbsp vegetable_oil
  - 2 onion | en anneaux | in rings
  - 2 tomato | en dés | diced
  - 4 bread_roll for_starch
  - black_pepper
  - salt
steps:
  - fr: Retirez la membrane du foie, taillez-le en languettes et saisissez-les 3 min dans l’huile très chaude. Mettez-les sur une assiette.
    en: Pull the membrane off the liver, cut it into slivers and sear them in the very hot oil for 3 min. Move them to a plate.
  - fr: Faites fondre les oignons et les tomates 10 min dans la même poêle.
    en: Soften the onions and tomatoes in the same pan for 10 min.
  - fr: Remettez le foie 4 min, jusqu’à ce qu’il ne soit plus rouge au centre, puis ajoutez sel et poivre.
    en: Return the liver for 4 min, until no longer red in the centre, then add salt and black pepper.
  - fr: Garnissez-en les petits pains, ou servez-les à côté.
    en: Pile it into the bread rolls, or serve them alongside.
    for_starch: true
