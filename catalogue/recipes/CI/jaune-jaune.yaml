title: {fr: Jaune-jaune, en: Jaune-jaune fritters}
summary:
  fr: Beignets salés tout jaunes, garnis de vermicelles pimentés, vendus à la récréation.
  en: Bright yellow savoury fritters filled with peppery vermicelli, sold at school break.
type: snack
servings: 6
minutes: 95
frequency: sometimes
keeps: 0
art: {vessel: basket, plating: pile, sauce: onion red, toppings: [fritter yellow]}
ingredients:
  - 300 g wheat_flour
  - 1 tsp turmeric | pour la couleur | for colour
  - 1 tsp dried_yeast
  - 260 ml water
  - 80 g vermicelli
  - 1 onion | émincé | sliced
  - 1 tbsp tomato_paste
  - 0.5 tsp chilli_powder optional
  - 1 tsp salt
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Délayez la farine, le curcuma, la levure et le sel avec l’eau tiédie. Couvrez et laissez lever 1 h, jusqu’à ce que la pâte soit pleine de bulles.
    en: Stir the flour, turmeric, yeast and salt with the warmed water. Leave, covered, for 1 h, until full of bubbles.
  - fr: Pendant ce temps, ébouillantez les vermicelles 3 min, puis faites-les sauter 5 min avec l’oignon, le concentré de tomate, le piment et un peu d’huile.
    en: Meanwhile, scald the vermicelli for 3 min, then toss for 5 min in a hot pan with the onion, tomato purée, chilli powder and a little oil.
  - fr: Faites frire la pâte par cuillerées 5 min par fournée dans l’huile à 160 °C, sans la laisser brunir. Égouttez bien.
    en: Fry spoonfuls of batter in the oil at 160 °C for 5 min per batch, without letting them brown. Drain well.
  - fr: Fendez chaque beignet et remplissez-le de vermicelles.
    en: Slit each fritter and pack it with vermicelli.
