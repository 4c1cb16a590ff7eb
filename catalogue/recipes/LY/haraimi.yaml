title: {fr: Haraïmi, en: Haraimi}
aliases: [chraime, hraimi, حرايمي]
summary:
  fr: Darnes de poisson dans une sauce très piquante à l’ail, au cumin et au carvi, héritage des vendredis soir de Tripoli.
  en: Fish steaks in a fiery garlic, cumin and caraway sauce, a legacy of Friday nights in Tripoli.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 2
freezes: true
goes_with: [ly-tershi]
starch: {side: ma-pain-rond, dish: {fr: Haraïmi, en: Haraimi}, alternatives: [dz-baguette]}
art: {vessel: skillet, plating: pool, sauce: smooth red orange, toppings: [fish_steak, lime yellow]}
ingredients:
  - 4 slice grouper
  - 7 clove garlic
  - 4 tbsp tomato_paste
  - 1 tbsp paprika
  - 1 tsp chilli_powder
  - 2 tsp cumin
  - 1.5 tsp caraway | moulu | ground
  - 1 lemon
  - 4 tbsp olive_oil
  - 400 ml water
  - 340 g round_bread for_starch
  - salt
steps:
  - fr: Arrosez le mérou de la moitié du jus de citron. Pilez l’ail avec le paprika, le piment, le cumin, le carvi et du sel.
    en: Sprinkle the grouper with half the lemon juice. Pound the garlic with the paprika, chilli powder, cumin, caraway and salt.
  - fr: Faites revenir cette pâte 1 min dans l’huile, ajoutez le concentré de tomate et l’eau, et cuisez 9 min.
    en: Sizzle this paste in the oil for 1 min, add the tomato purée and water, and cook for 9 min.
  - fr: Déposez les darnes, nappez-les et laissez cuire à couvert 12 min à feu doux, jusqu’à ce que la chair se sépare en feuillets.
    en: Lay in the steaks, spoon sauce over and cook, covered, for 12 min on low heat, until the flesh parts in flakes.
  - fr: Ajoutez le reste du jus de citron hors du feu.
    en: Add the remaining lemon juice off the heat.
  - fr: Servez avec le pain, qui calme le piquant.
    en: Serve with the bread to calm the heat.
    for_starch: true
