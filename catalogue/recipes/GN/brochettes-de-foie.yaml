title: {fr: Brochettes de foie, en: Liver skewers}
summary:
  fr: Petites brochettes de foie de bœuf pimenté, grillées le soir aux carrefours de Conakry.
  en: Small skewers of spiced beef liver, grilled at Conakry’s crossroads in the evening.
type: snack
servings: 4
minutes: 30
frequency: sometimes
occasions: [eid_adha]
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [skewer dark_brown, onion caramel], finish: spice}
ingredients:
  - 350 g beef_liver | en cubes | cubed
  - 2 tsp mustard
  - 2 clove garlic | pilé | pounded
  - 1 tbsp vegetable_oil
  - 1 onion | en carrés | in squares
  - 0.5 tsp chilli_powder optional
  - salt
steps:
  - fr: Laissez le foie 12 min dans la moutarde, l’ail et l’huile.
    en: Leave the liver in the mustard, garlic and oil for 12 min.
  - fr: Piquez-le sur de courtes brochettes, un morceau d’oignon entre chaque cube.
    en: Thread it on short skewers with a piece of onion between the cubes.
  - fr: Grillez 8 min à feu vif en tournant, jusqu’à ce qu’il ne soit plus rose à cœur, et saupoudrez de sel et de piment.
    en: Grill over high heat for 8 min, turning, until no longer pink inside, and sprinkle with salt and the chilli.
