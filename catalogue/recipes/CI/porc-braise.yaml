title: {fr: Porc braisé de Yopougon, en: Yopougon grilled pork}
aliases: [porc braisé, porcodjo]
summary:
  fr: Travers précuits aux aromates puis grillés, la spécialité des maquis de Yopougon.
  en: Ribs simmered with aromatics then grilled, the speciality of Yopougon’s open-air restaurants.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 2
goes_with: [ci-alloco, ci-puree-de-piment]
art: {vessel: board, plating: beside, base: couscous cream, toppings: [chop caramel, onion, chilli green]}
ingredients:
  - 900 g pork_ribs
  - 4 clove garlic
  - 25 g ginger
  - 2 bay_leaf
  - 300 ml water
  - 1 tbsp mustard
  - 2 onion
  - 2 green_chilli optional
  - 1 tbsp vinegar
  - 550 g attieke
  - salt
steps:
  - fr: Cuisez les travers de porc 35 min à couvert, à feu doux, avec l’eau, le laurier, du sel, l’ail et le gingembre écrasés.
    en: Cook the pork ribs, covered, for 35 min on low with the water, bay leaves, salt and the crushed garlic and ginger.
  - fr: Sortez la viande, réduisez le jus 5 min à feu vif et liez-le avec la moutarde.
    en: Lift out the meat, boil the juices down for 5 min and stir in the mustard.
  - fr: Grillez les travers 15 min sur la braise en les laquant de ce jus, jusqu’à ce que les bords croustillent.
    en: Grill the ribs over coals for 15 min, glazing with those juices, until the edges crisp.
  - fr: Séparez les côtes et couvrez-les d’oignons et de piments émincés, arrosés de vinaigre. Mangez avec l’attiéké, tiédi 5 min à la vapeur.
    en: Cut between the bones and cover with the sliced onions and chillies, sprinkled with the vinegar. Eat with the attiéké, warmed over steam for 5 min.
