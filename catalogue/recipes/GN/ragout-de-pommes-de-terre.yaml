title: {fr: Ragoût de pommes de terre du Fouta, en: Fouta potato stew}
summary:
  fr: Les pommes de terre du Fouta-Djalon mijotées avec des légumes pour le dîner, ici dans la version sans viande.
  en: Fouta Djallon potatoes simmered with vegetables for dinner, here in the meatless version.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
occasions: [iftar]
keeps: 3
goes_with: [sn-pain]
art: {vessel: enamel, plating: pool, sauce: onion orange, toppings: [potato, carrot, green_beans]}
ingredients:
  - 1.3 kg potato | petites, pelées | small, peeled
  - 4 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 1 leek | émincé | sliced
  - 3 tomato | râpées | grated
  - 2 carrot | en rondelles | sliced
  - 200 g green_beans
  - 2 bay_leaf
  - 0.5 tsp black_pepper
  - salt
steps:
  - fr: "Faites blondir les pommes de terre entières 8 min dans l’huile : elles se tiendront mieux."
    en: Brown the whole potatoes lightly in the oil for 8 min, so they hold their shape.
  - fr: Ajoutez les oignons, le poireau et les tomates et remuez 5 min.
    en: Add the onions, leek and tomatoes and stir for 5 min.
  - fr: Complétez avec les carottes, les haricots verts, le laurier, le poivre, du sel et de l’eau aux deux tiers. Laissez cuire à couvert 25 min à feu moyen, jusqu’à ce que la lame entre sans résistance.
    en: Follow with the carrots, green beans, bay leaves, pepper, salt and water to come two thirds up. Cook, covered, for 25 min over medium heat, until a knife meets no resistance.
