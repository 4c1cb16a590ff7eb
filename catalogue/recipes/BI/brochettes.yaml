title: {fr: Brochettes de bœuf et bananes grillées, en: Beef brochettes with grilled bananas}
aliases: [brochettes de cabaret]
summary:
  fr: Bœuf à la moutarde et bananes vertes rôties sur le même brasero, le repas des soirées au cabaret.
  en: Mustard-rubbed beef and green bananas roasted on the same brazier, the meal for an evening at the bar.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 1
goes_with: [ke-kachumbari]
art: {vessel: board, plating: pile, toppings: [skewer, whole_plantain gold, onion]}
ingredients:
  - 600 g beef_steak | en cubes | cubed
  - 1 tbsp mustard
  - 3 clove garlic | pilé | crushed
  - 1 lemon
  - 3 tbsp vegetable_oil
  - 1 tsp salt
  - 8 green_banana
  - 2 onion | en quartiers | quartered
  - 2 tsp chilli_paste optional
steps:
  - fr: Enrobez le bœuf de moutarde, d’ail, de jus de citron, de sel et de la moitié de l’huile. Laissez-le 25 min au frais, le temps de faire les braises.
    en: Coat the beef with the mustard, garlic, lemon juice, salt and half the oil. Chill for 25 min, while the coals burn down.
  - fr: Pelez les bananes vertes, huilez-les et grillez-les 20 min sur le bord du feu, jusqu’à ce qu’elles soient dorées dehors et tendres dedans.
    en: Peel the green bananas, oil them and grill at the edge of the fire for 20 min, until crusted outside and soft within.
  - fr: Embrochez la viande en intercalant des pétales d’oignon et grillez 10 min au centre, par quarts de tour.
    en: Skewer the meat with petals of onion in between and grill in the centre for 10 min, a quarter turn at a time.
  - fr: Servez sur la pique, avec les bananes et la pâte de piment à part.
    en: Serve on the stick, with the bananas and the chilli paste on the side.
