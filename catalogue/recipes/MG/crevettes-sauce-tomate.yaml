title: {fr: Crevettes de Mahajanga, en: Mahajanga prawns}
aliases: [makamba saosy]
summary:
  fr: Crevettes sautées dans une sauce courte de tomate et de gingembre, un dîner vite fait de la côte ouest.
  en: Prawns tossed in a short tomato and ginger sauce, a fast supper on the west coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
art: {vessel: plate, plating: beside, base: rice, sauce: chunky rust, toppings: [prawn, lime], finish: herbs}
ingredients:
  - 600 g prawns
  - 4 tomato
  - 20 g ginger
  - 4 clove garlic
  - 3 spring_onion
  - 1 lime | ou combava | or makrut lime
  - 2 tbsp vegetable_oil
  - 320 g rice
  - salt
steps:
  - fr: Commencez par le riz, qui cuit 17 min à couvert dans une fois et demie son volume d’eau.
    en: Begin with the rice, which cooks covered for 17 min in one and a half times its volume of water.
  - fr: Pendant ce temps, décortiquez les crevettes. Faites frire l’ail et le gingembre pilés dans l’huile, ajoutez les tomates hachées et laissez réduire 8 min.
    en: Meanwhile, shell the prawns. Fry the pounded garlic and ginger in the oil, add the chopped tomatoes and reduce for 8 min.
  - fr: Jetez-y les crevettes, salez et remuez 4 min à feu vif, jusqu’à ce qu’elles se recourbent.
    en: Throw in the prawns, season and stir over high heat for 4 min, until they curl.
  - fr: Râpez dessus un peu de zeste de citron vert, ajoutez les oignons verts et servez avec le riz.
    en: Grate a little lime zest over, add the spring onions and serve with the rice.
