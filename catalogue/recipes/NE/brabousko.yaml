title: {fr: Brabousko sauce oseille, en: Brabousko with sorrel sauce}
aliases: [brabuskou, burabusko, brabousco]
summary:
  fr: Gros couscous de mil du pays kanouri, sous une sauce acidulée, pour les grandes tablées de Diffa et de Zinder.
  en: Coarse Kanuri millet couscous under a tart sauce, for big family meals in Diffa and Zinder.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: regional
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: ne-brabousko-nature, dish: {fr: Sauce oseille au bœuf, en: Sorrel and beef sauce}, alternatives: [ne-touwo-de-mil, ci-riz-blanc, ne-touwo-de-mais]}
art: {vessel: clay, plating: beside, base: couscous beige, sauce: leafy khaki orange, toppings: [meat]}
ingredients:
  - 340 g millet_grits for_starch
  - 1 tbsp vegetable_oil for_starch | pour le mil | for the millet
  - 400 g beef | en morceaux | in pieces
  - 200 g sorrel_leaves
  - 2 tbsp peanut_paste
  - 2 tomato
  - 1 onion
  - 1 tbsp soumbala
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Dorez le bœuf et l’oignon émincé 8 min dans l’huile. Ajoutez les tomates concassées, le soumbala, du sel et de l’eau pour bien couvrir, et cuisez 50 min.
    en: Brown the beef and sliced onion in the oil for 8 min. Add the chopped tomatoes, locust beans, salt and enough water to cover well, and cook for 50 min.
  - fr: Pendant ce temps, versez les brisures de mil rincées dans une fois et demie leur volume d’eau bouillante avec leur huile. Couvrez et laissez cuire 30 min à feu minimal, puis égrenez.
    en: Meanwhile, pour the rinsed millet grits into one and a half times their volume of boiling water with their oil. Cook, covered, for 30 min on the lowest heat, then fluff.
    for_starch: true
  - fr: Blanchissez l’oseille 3 min et jetez l’eau, trop acide.
    en: Blanch the sorrel leaves for 3 min and discard the water, which is too sour.
  - fr: Ajoutez-la à la viande avec la pâte d’arachide et laissez lier 15 min.
    en: Add them to the meat with the peanut butter and let it thicken for 15 min.
