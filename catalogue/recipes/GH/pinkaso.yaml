title: {fr: Pinkaso, en: Pinkaso}
aliases: [pinkaaso]
summary:
  fr: Anneaux salés à l’oignon et au piment, frits dans les quartiers zongo le matin et pendant le ramadan.
  en: Savoury onion and chilli rings, fried in zongo neighbourhoods in the morning and during Ramadan.
type: snack
meals: [breakfast]
servings: 6
minutes: 90
frequency: regional
occasions: [iftar]
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [ring gold], finish: sugar}
ingredients:
  - 220 g wheat_flour
  - 100 g wholemeal_flour
  - 1.5 tsp dried_yeast
  - 1 onion
  - 1 red_chilli optional
  - 250 ml water
  - 1 tsp salt
  - 700 ml vegetable_oil for_frying
  - 1 tbsp sugar
steps:
  - fr: Broyez l’oignon et le piment et mélangez-les à la farine de blé, la farine complète, la levure, le sel et l’eau tiédie.
    en: Grind the onion and chilli and mix with the wheat flour, wholemeal flour, yeast, salt and warmed water.
  - fr: Laissez cette pâte collante lever 1 h.
    en: Leave this sticky dough to rise for 1 h.
  - fr: Les doigts mouillés, aplatissez-en des morceaux, percez le centre et faites frire 5 min par fournée dans l’huile à 175 °C. Égouttez bien.
    en: With wet fingers, flatten pieces, poke a hole in the centre and fry in the oil at 175 °C for 5 min per batch. Drain well.
  - fr: Servez avec un soupçon de sucre, pour le contraste.
    en: Serve with a touch of sugar, for contrast.
