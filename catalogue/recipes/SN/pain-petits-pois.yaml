title: {fr: Pain petits pois, en: Pea stew baguette}
summary:
  fr: Petits pois compotés aux oignons, l’une des marmites alignées sur la table des vendeuses du matin.
  en: Peas stewed with onions, one of the pots lined up on the morning sellers’ tables.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
goes_with: [sn-cafe-touba]
art: {vessel: board, plating: beside, base: baguette, sauce: beans green, toppings: [onion caramel]}
ingredients:
  - 350 g peas
  - 2 onion | en dés | diced
  - 2 tbsp vegetable_oil
  - 1 clove garlic | écrasé | crushed
  - 1 tsp mustard
  - 0.5 tsp black_pepper
  - 1 baguette
  - salt
steps:
  - fr: Colorez les oignons 6 min dans l’huile sur feu moyen.
    en: Brown the onions in the oil over medium heat for 6 min.
  - fr: Ajoutez les petits pois, l’ail, la moutarde, le poivre, du sel et de l’eau à mi-hauteur. Cuisez 14 min, jusqu’à ce que le jus soit sirupeux.
    en: Add the peas, garlic, mustard, pepper, salt and water to half cover. Cook for 14 min, until the juices are syrupy.
  - fr: Écrasez grossièrement pour que rien ne roule, puis garnissez la baguette à la cuillère.
    en: Crush roughly so that nothing rolls away, then spoon into the baguette.
