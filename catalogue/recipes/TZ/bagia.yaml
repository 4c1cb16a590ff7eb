title: {fr: Bagia za kunde, en: Bagia za kunde}
aliases: [bajia za kunde]
summary:
  fr: Boulettes de niébé frites, vendues en cornet avec un chutney de coco.
  en: Black-eyed bean fritters, sold in a paper cone with a coconut relish.
type: snack
meals: [breakfast]
servings: 4
minutes: 45
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [tz-chai-ya-mchaichai]
advance:
  hours: 8
  fr: Faites tremper le niébé, sans le peler.
  en: Soak the black-eyed beans, leaving their skins on.
art: {vessel: leaf, plating: pile, sauce: creamy white, toppings: [fritter brown]}
ingredients:
  - 220 g black_eyed_peas
  - 1 onion
  - 2 clove garlic
  - 2 green_chilli optional
  - 500 ml vegetable_oil for_frying
  - 40 g desiccated_coconut
  - 1 lime
  - 0.75 tsp salt
steps:
  - fr: Broyez le niébé égoutté avec l’oignon, l’ail, du sel et la moitié des piments verts, sans eau, en pâte granuleuse.
    en: Grind the drained black-eyed beans with the onion, garlic, salt and half the green chillies, without water, to a grainy paste.
  - fr: Façonnez de petites boules aplaties et cuisez-les 7 min par fournée dans l’huile à 165 °C, jusqu’à ce qu’elles soient brunes et sèches au centre.
    en: Shape small flattened balls and cook in the oil at 165 °C for 7 min per batch, until brown and dry in the middle.
  - fr: Mixez la noix de coco râpée avec le reste des piments, le jus du citron vert et un peu d’eau chaude, et servez à côté.
    en: Blend the desiccated coconut with the remaining chillies, the lime juice and a little hot water, and serve on the side.
