title: {fr: Mpiru et nsima, en: Mpiru and nsima}
aliases: [masamba, ndiwo za masamba, lepu]
summary:
  fr: Feuilles de moutarde à peine tombées dans la tomate, le ndiwo le moins cher du marché.
  en: Mustard greens barely wilted in tomato, the cheapest relish in the market.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
same_as: ke-ugali-sukuma-wiki
starch: {side: mw-nsima, dish: {fr: Mpiru, en: Mpiru}, alternatives: [mw-kondowole-nature]}
art: {vessel: calabash, plating: beside, base: ball, sauce: leafy green, toppings: [tomato, onion]}
ingredients:
  - 1.2 l water for_starch | pour le nsima | for the nsima
  - 350 g maize_flour for_starch
  - 600 g kale | à défaut de mpiru | in place of mpiru
  - 3 tbsp vegetable_oil
  - 4 spring_onion | émincés | sliced
  - 3 tomato | hachées | chopped
  - salt
steps:
  - fr: "Préparez le nsima : une bouillie claire faite de l’eau et d’un peu de farine de maïs, cuite 10 min, que vous épaississez avec le reste de la farine. Tenez-le couvert."
    en: "Prepare the nsima: a thin gruel of the water and some maize flour, boiled for 10 min, which you then stiffen with the rest of the flour. Keep it covered."
    for_starch: true
  - fr: Tenez les feuilles de chou kale en bouquet serré et rasez-les en filaments.
    en: Hold the kale leaves in a tight bunch and shave them into threads.
  - fr: Réduisez les oignons verts et les tomates en sauce dans l’huile, 6 min, avec du sel.
    en: Cook the spring onions and tomatoes down to a sauce in the oil, 6 min, with salt.
  - fr: Retournez-y les feuilles 5 min à découvert et servez-les encore bien vertes.
    en: Turn the leaves in it for 5 min, uncovered, and serve them while still bright.
