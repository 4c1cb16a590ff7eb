title: {fr: Brabousko sauce oseille, en: Brabousko with sorrel sauce}
aliases: [brabuskou, burabusko, brabousco]
summary:
  fr: Gros couscous de mil du pays kanouri, sous une sauce acidulée, pour les grandes tablées de Diffa et de Zinder.
  en: Coarse Kanuri millet couscous under a tart sauce, for big family meals in Diffa and Zinder.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
art: {vessel: clay, plating: beside, base: couscous beige, sauce: leafy khaki orange, toppings: [meat]}
ingredients:
  - 340 g millet_grits
  - 400 g beef | en morceaux | in pieces
  - 200 g sorrel_leaves
  - 2 tbsp peanut_paste
  - 2 tomato
  - 1 onion
  - 1 tbsp soumbala
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Dorez le bœuf et l’oignon émincé 8 min dans les deux tiers de l’huile. Ajoutez les tomates concassées, le soumbala, du sel et de l’eau pour bien couvrir, et cuisez 50 min.
    en: Brown the beef and sliced onion in two-thirds of the oil for 8 min. Add the chopped tomatoes, locust beans, salt and water to cover well, and cook for 50 min.
  - fr: Pendant ce temps, versez les brisures de mil rincées dans une fois et demie leur volume d’eau bouillante avec le reste d’huile. Couvrez et laissez cuire 30 min à feu minimal, puis égrenez.
    en: Meanwhile, pour the rinsed millet grits into one and a half times their volume of boiling water with the remaining oil. Cook, covered, for 30 min on the lowest heat, then fluff.
  - fr: Blanchissez l’oseille 3 min et jetez l’eau, trop acide.
    en: Blanch the sorrel leaves for 3 min and discard the water, which is too sour.
  - fr: Ajoutez-la à la viande avec la pâte d’arachide, laissez lier 15 min et arrosez-en le mil.
    en: Add them to the meat with the peanut butter, let it thicken for 15 min and ladle over the millet.
