title: {fr: Lentilles à la marocaine, en: Moroccan stewed lentils}
aliases: [adas, aadess, l’adess, عدس, العدس]
summary:
  fr: Lentilles mijotées à la tomate, au cumin et à la coriandre, le déjeuner des jours de pluie.
  en: Lentils stewed with tomato, cumin and coriander, the lunch for rainy days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 3
freezes: true
goes_with: [ma-salade-marocaine, ma-felfla-mechouia, ma-zitoun-mchermel]
starch: {side: ma-pain-rond, dish: {fr: Lentilles à la marocaine, en: Moroccan stewed lentils}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: beans brown orange, toppings: [chilli green], finish: herbs}
ingredients:
  - 260 g lentils
  - 3 tomato | râpées | grated
  - 1 onion | haché | chopped
  - 3 clove garlic | haché | chopped
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 2 tsp paprika
  - 1.5 tsp cumin
  - 0.5 tsp turmeric
  - 3 tbsp olive_oil
  - 900 ml water
  - 250 g round_bread for_starch
  - salt
steps:
  - fr: Faites fondre l’oignon 5 min dans l’huile. Ajoutez tomates, ail, paprika et curcuma et laissez réduire 5 min.
    en: Soften the onion in the oil for 5 min. Add the tomatoes, garlic, paprika and turmeric and cook down for 5 min.
  - fr: Versez les lentilles triées et rincées, puis l’eau. Faites bouillir, couvrez et cuisez 30 min à feu moyen.
    en: Tip in the picked-over, rinsed lentils, then the water. Bring to the boil, cover and cook over medium heat for 30 min.
  - fr: "Quand elles sont tendres, salez, ajoutez le cumin et la coriandre et laissez encore 5 min : la sauce doit napper sans être sèche."
    en: Once they are tender, season, add the cumin and coriander and cook them for 5 min more; the sauce should coat them without being dry.
  - fr: Rompez le pain en gros morceaux et distribuez-les autour du plat commun.
    en: Break the bread into large pieces and hand them round the shared dish.
    for_starch: true
