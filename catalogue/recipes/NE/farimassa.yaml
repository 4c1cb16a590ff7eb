title: {fr: Fari massa, en: Fari masa}
aliases: [farimassa]
summary:
  fr: Beignets de blé pâles et légers, mangés au lever du jour avec une petite sauce à l’oignon.
  en: Pale, airy wheat fritters eaten at daybreak with a little onion sauce.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 110
art: {vessel: enamel, plating: pile, sauce: onion red, toppings: [patty yellow]}
ingredients:
  - 400 g wheat_flour
  - 2 tsp dried_yeast
  - 1 tsp sugar
  - 360 ml water
  - 2 onion
  - 3 tomato
  - 0.5 tsp chilli_powder
  - 700 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Réveillez la levure dans l’eau tiède avec le sucre, ajoutez la farine et du sel et fouettez à la main. Laissez pousser 1 h 20.
    en: Wake the yeast in the lukewarm water with the sugar, add the flour and salt and whip by hand. Leave to prove for 1 h 20.
  - fr: Pendant ce temps, laissez compoter 15 min les oignons et les tomates hachés avec le piment et un trait d’huile.
    en: Meanwhile, stew the chopped onions and tomatoes for 15 min with the chilli powder and a dash of oil.
  - fr: Étirez des poignées de pâte en palets et couchez-les dans l’huile à 170 °C.
    en: Stretch handfuls of dough into discs and lay them in the oil at 170 °C.
  - fr: Retirez-les après 2 min par face, gonflés et à peine blonds, et servez avec la sauce.
    en: Remove them after 2 min a side, puffed and barely coloured, and serve with the sauce.
