title: {fr: Travers de porc au tsunga, en: Pork bones with tsunga}
aliases: [nyama yenguruve, pork bones]
summary:
  fr: Porc à l’os rissolé dans sa graisse, avec des feuilles de moutarde dont le piquant coupe le gras.
  en: Pork on the bone browned in its own fat, with mustard greens whose bite cuts the richness.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 3
freezes: true
starch: {side: zw-sadza, dish: {fr: Travers de porc au tsunga, en: Pork bones with tsunga}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy dark_green, toppings: [chop, tomato]}
ingredients:
  - 800 g pork_ribs | en petits morceaux | in small pieces
  - 400 ml water
  - 1 onion | émincé | sliced
  - 2 tomato | hachées | chopped
  - 350 g kale | ciselé, à défaut de tsunga | shredded, in place of tsunga
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Cuisez les travers de porc 50 min à couvert dans l’eau salée, puis laissez-la s’évaporer.
    en: Cook the pork ribs in the salted water for 50 min with a lid on, then let it boil away.
  - fr: Faites-les rissoler 10 min dans la graisse rendue, jusqu’à ce qu’ils soient bien bruns, et retirez-en l’excédent.
    en: Fry them in the rendered fat for 10 min, until well browned, and spoon off any excess.
  - fr: Pendant ce temps, faites bouillir l’eau avec un tiers de la farine de maïs pendant 15 min, en remuant d’abord, et terminez le sadza avec le reste.
    en: Meanwhile, boil the water with a third of the maize flour for 15 min, stirring to begin with, and complete the sadza with the rest.
    for_starch: true
  - fr: Ajoutez à la viande l’oignon et les tomates pour 7 min, puis le chou kale pour 5 min.
    en: Add the onion and tomatoes to the meat for 7 min, then the kale for 5 min.
