title: {fr: Omelette au fromage et au cumin, en: Cheese and cumin omelette}
aliases: [bid bel fromage, بيض بالفرماج]
summary:
  fr: Des œufs battus où fondent des portions de fromage, pour le matin ou un dîner de dernière minute.
  en: Beaten eggs with cheese portions melting into them, for the morning or a last-minute dinner.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 12
frequency: everyday
occasions: [suhoor]
keeps: 0
goes_with: [ma-the-menthe]
art: {vessel: skillet, plating: pool, base: omelette, toppings: [cheese], finish: spice}
ingredients:
  - 6 egg
  - 4 processed_cheese
  - 1 tbsp olive_oil
  - 0.5 tsp cumin
  - 0.25 tsp salt
  - 340 g round_bread
steps:
  - fr: Battez les œufs et le sel à la fourchette pendant que l’huile chauffe à feu moyen dans une large poêle.
    en: Beat the eggs and salt with a fork while the oil warms in a wide frying pan over medium heat.
  - fr: Versez-les et laissez saisir 1 min, puis parsemez de fromage fondu en petits morceaux.
    en: Pour them in and let them catch for 1 min, then dot with small pieces of the processed cheese.
  - fr: Couvrez et baissez le feu pour 4 min, jusqu’à ce que plus rien ne coule quand on penche la poêle.
    en: Cover and lower the heat for 4 min, until nothing runs when you tilt the pan.
  - fr: Poudrez de cumin et glissez chaque part dans un quartier de pain ouvert.
    en: Dust with the cumin and slip each portion into an opened wedge of the bread.
