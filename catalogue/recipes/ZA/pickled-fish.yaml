title: {fr: Poisson mariné du Cap, en: Cape pickled fish}
aliases: [ingelegde vis, kerrievis]
summary:
  fr: Poisson froid dans des oignons au curry et au vinaigre, préparé d’avance pour le week-end de Pâques.
  en: Cold fish in curried, vinegared onions, made ahead for the Easter weekend.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 245
festive: true
frequency: sometimes
occasions: [easter]
keeps: 4
starch: {side: za-sliced-bread, dish: {fr: Poisson mariné du Cap, en: Cape pickled fish}, alternatives: [et-dabo]}
art: {vessel: plate, plating: pool, sauce: onion yellow, toppings: [fish_steak gold, onion yellow, bread_slice]}
ingredients:
  - 900 g white_fish_fillet | ferme, en portions | firm, in portions
  - 4 onion | en anneaux | in rings
  - 300 ml vinegar
  - 150 ml water
  - 90 g sugar
  - 1.5 tbsp curry_powder
  - 1 tsp turmeric
  - 5 bay_leaf
  - 3 tbsp vegetable_oil
  - 12 slice sliced_bread for_starch
  - salt
steps:
  - fr: Salez le poisson et poêlez-le 4 min par face dans l’huile, jusqu’à ce qu’il soit cuit à cœur. Rangez-le dans un plat en verre.
    en: Salt the fish and fry it in the oil for 4 min a side, until cooked through. Lay it in a glass dish.
  - fr: Faites bouillir 8 min les oignons avec le vinaigre, l’eau, le sucre, le curry, le curcuma et le laurier, et versez sur le poisson.
    en: Boil the onions for 8 min with the vinegar, water, sugar, curry powder, turmeric and bay leaves, and pour over the fish.
  - fr: Laissez tiédir, couvrez et réfrigérez au moins 3 h 30. Le plat est bien meilleur le lendemain, quand la chair est jaune jusqu’au centre.
    en: Cool a little, cover and refrigerate for at least 3 h 30. It is far better the next day, when the flesh is yellow to the centre.
  - fr: Soulevez les morceaux de poisson à la spatule et recouvrez-les d’oignons, en écartant le laurier.
    en: Lift out the pieces of fish with a spatula and heap the onions on them, leaving the bay behind.
  - fr: Servez froid.
    en: Serve cold.
  - fr: Épongez la marinade avec le pain de mie.
    en: Mop up the pickle with the bread.
    for_starch: true
