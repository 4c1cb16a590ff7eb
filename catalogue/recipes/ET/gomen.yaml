title: {fr: Gomen, en: Gomen}
aliases: [gomen wat, ye’abesha gomen]
summary:
  fr: Feuilles de chou hachées et fondues à l’ail, le dîner simple de la saison des pluies.
  en: Chopped greens cooked down with garlic, the simple supper of the rainy season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
freezes: true
starch: {side: et-injera-achetee, dish: {fr: Gomen, en: Gomen}, alternatives: [et-injera, et-dabo]}
art: {vessel: enamel, plating: beside, base: flatbread, sauce: leafy dark_green, toppings: [chilli green, onion]}
ingredients:
  - 750 g kale | sans les côtes | stalks removed
  - 2 red_onion | hachés | chopped
  - 3 tbsp vegetable_oil
  - 5 clove garlic | haché | chopped
  - 10 g ginger | râpé | grated
  - 2 green_chilli optional | émincés | sliced
  - 6 injera for_starch
  - salt
steps:
  - fr: Ébouillantez le chou kale 8 min, égouttez-le et hachez-le.
    en: Blanch the kale in boiling water for 8 min, drain and chop it.
  - fr: Pendant ce temps, faites fondre les oignons 6 min dans l’huile à feu moyen, jusqu’à ce qu’ils soient translucides.
    en: Meanwhile, cook the onions in the oil over medium heat for 6 min, until translucent.
  - fr: Ajoutez l’ail, le gingembre et les feuilles. Salez et cuisez 10 min, jusqu’à ce qu’elles soient sombres et tendres.
    en: Add the garlic, ginger and greens. Season and cook for 10 min, until dark and tender.
  - fr: Mêlez-y les piments verts au dernier moment.
    en: Toss in the green chillies at the last moment.
  - fr: Servez sur les injeras.
    en: Serve on the injera.
    for_starch: true
