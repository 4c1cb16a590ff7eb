title: {fr: Pain brochettes, en: Beef skewer baguette}
aliases: [pain bro, pain-chien]
summary:
  fr: Minuscules brochettes de bœuf glissées dans du pain, le sandwich de la sortie des cours.
  en: Tiny beef skewers slid into bread, the sandwich for when classes let out.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 0
art: {vessel: board, plating: beside, base: baguette, toppings: [skewer, onion, tomato]}
ingredients:
  - 450 g beef_steak
  - 2 onion
  - 1 tomato
  - 1 stock_cube
  - 1 tsp chilli_powder optional
  - 1 tbsp vegetable_oil
  - 2 tbsp mayonnaise
  - 400 g baguette
steps:
  - fr: Coupez le bœuf en très petits dés, roulez-les dans l’huile, le cube écrasé et le piment, et enfilez-les sur des piques.
    en: Cut the beef into very small dice, roll in the oil, crushed stock cube and chilli powder, and thread onto sticks.
  - fr: Grillez 8 min sur une braise vive, en tournant, jusqu’à ce que les angles noircissent.
    en: Grill over fierce coals for 8 min, turning, until the corners char.
  - fr: Pendant ce temps, étuvez les oignons et la tomate hachés dans une petite casserole posée sur le gril.
    en: Meanwhile, stew the chopped onions and tomato in a small pan set on the grill.
  - fr: Tartinez la baguette fendue de mayonnaise, serrez-y les brochettes et tirez sur les piques. Complétez d’oignons.
    en: Spread the split baguette with mayonnaise, clamp it round the meat and pull out the sticks. Fill up with the onions.
