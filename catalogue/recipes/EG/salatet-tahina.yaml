title: {fr: Salatet tahina, en: Salatet tahina}
aliases: [سلطة طحينة]
summary:
  fr: Sauce de sésame au cumin et au vinaigre, posée d’office à côté des grillades.
  en: Sesame sauce with cumin and vinegar, set down unasked beside anything grilled.
type: side
servings: 6
minutes: 10
frequency: everyday
keeps: 3
art: {vessel: clay, plating: pool, sauce: creamy beige, toppings: [], finish: spice}
ingredients:
  - 140 g tahini
  - 2 clove garlic
  - 2 lime
  - 1 tbsp vinegar
  - 1 tsp cumin
  - 140 ml water
  - salt
steps:
  - fr: Écrasez l’ail avec le cumin et du sel et laissez-le 5 min dans le vinaigre et le jus des citrons verts.
    en: Crush the garlic with the cumin and salt and leave it in the vinegar and lime juice for 5 min.
  - fr: "Ajoutez le tahini : il se fige, c’est normal."
    en: "Stir in the tahini: it will seize, as it should."
  - fr: Versez l’eau peu à peu en battant, jusqu’à ce qu’il pâlisse et coule en ruban.
    en: Beat in the water gradually, until it turns pale and falls in a ribbon.
