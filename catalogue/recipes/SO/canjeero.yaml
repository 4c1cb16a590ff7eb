title: {fr: Canjeero, en: Canjeero}
aliases: [anjero, canjeelo]
summary:
  fr: Crêpes fermentées tracées en spirale, roulées chaque matin avec de l’huile de sésame et du sucre.
  en: Fermented pancakes traced in a spiral, rolled up every morning with sesame oil and sugar.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
occasions: [suhoor]
keeps: 1
freezes: true
goes_with: [so-shaah]
same_as: dj-lahoh
advance:
  hours: 10
  fr: Battez la farine de blé, la farine de maïs, la levure et l’eau, et laissez fermenter la nuit dans un récipient couvert.
  en: Beat the wheat flour, maize flour, yeast and water, and leave to ferment overnight in a covered tub.
art: {vessel: enamel, plating: pile, toppings: [round_pancake beige], finish: sugar}
ingredients:
  - 190 g wheat_flour
  - 70 g maize_flour | blanche | white
  - 0.5 tsp dried_yeast
  - 450 ml water
  - 2 tbsp sesame_oil | non grillé | untoasted
  - 2 tbsp sugar
  - 1 pinch salt
steps:
  - fr: Remuez la pâte avec le sel et chauffez à feu moyen une crêpière à peine graissée d’huile de sésame.
    en: Stir the salt into the batter and heat a flat griddle, barely greased with sesame oil, over medium heat.
  - fr: Versez-en au centre et tournez le dos de la louche vers l’extérieur pour dessiner une spirale.
    en: Pour some in the centre and circle the back of the ladle outwards to draw a spiral.
  - fr: "Laissez cuire à couvert 2 min, sans retourner : le dessus sèche et le dessous dore."
    en: "Cook, covered, for 2 min, without flipping: the top dries and the underside browns."
  - fr: Arrosez du reste de l’huile de sésame, poudrez de sucre et roulez.
    en: Sprinkle with the remaining sesame oil and the sugar, and roll up.
