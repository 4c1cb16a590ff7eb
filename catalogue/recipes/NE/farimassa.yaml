title: {fr: Fari massa, en: Fari masa}
aliases: [farimassa]
summary:
  fr: Beignets de blé pâles et légers, mangés au lever du jour avec une petite sauce à l’oignon.
  en: Pale, airy wheat fritters eaten at daybreak with a little onion sauce.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 120
frequency: everyday
occasions: [iftar]
keeps: 0
art: {vessel: enamel, plating: pile, sauce: onion red, toppings: [patty yellow]}
ingredients:
  - 400 g wheat_flour
  - 2 tsp dried_yeast
  - 1 tsp sugar
  - 360 ml water
  - 2 onion
  - 3 tomato
  - 0.5 tsp chilli_powder optional
  - 700 ml vegetable_oil for_frying
  - 1 tsp salt
steps:
  - fr: Réveillez la levure dans l’eau tiède avec le sucre, ajoutez la farine et du sel et fouettez à la main. Laissez pousser 1 h 20.
    en: Dissolve the yeast in the lukewarm water with the sugar, add the flour and salt and whip by hand. Leave to prove for 1 h 20.
  - fr: Pendant ce temps, laissez compoter 15 min les oignons et les tomates hachés avec le piment et un trait d’huile.
    en: Meanwhile, stew the chopped onions and tomatoes for 15 min with the chilli powder and a dash of oil.
  - fr: Étirez des poignées de pâte en palets, les mains mouillées.
    en: With wet hands, stretch handfuls of dough into discs.
  - fr: "Faites-les frire dans l’huile à 170 °C, 2 min de chaque côté par fournée : ils doivent être gonflés et à peine blonds. Servez avec la sauce."
    en: Fry them in the oil at 170 °C for 2 min a side per batch, until puffed and barely coloured. Serve with the sauce.
