title: {fr: Caril de camarão, en: Mozambican prawn curry}
aliases: [camarão com coco]
summary:
  fr: Crevettes dans une sauce épaisse de tomate et de coco, un curry de toute la côte mozambicaine.
  en: Prawns in a thick tomato and coconut sauce, a curry found all along the Mozambican coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: clay, plating: beside, base: rice, sauce: creamy orange, toppings: [prawn], finish: herbs}
ingredients:
  - 650 g prawns
  - 250 ml coconut_milk
  - 3 tomato
  - 1 onion
  - 3 clove garlic
  - 1 tsp turmeric
  - 2 bird_chilli
  - 1 tbsp vegetable_oil
  - 280 g rice
  - salt
steps:
  - fr: Commencez par le riz, qui cuit 18 min à couvert dans deux fois son volume d’eau.
    en: Begin with the rice, which takes 18 min under a lid in twice its volume of water.
  - fr: Pendant ce temps, faites réduire l’oignon, l’ail et les tomates râpés 10 min dans l’huile avec le curcuma et les piments, et décortiquez les crevettes.
    en: Meanwhile, reduce the grated onion, garlic and tomatoes in the oil for 10 min with the turmeric and chillies, and peel the prawns.
  - fr: Versez le lait de coco, salez et remuez 3 min, jusqu’au frémissement.
    en: Pour in the coconut milk, season and stir for 3 min, until it simmers.
  - fr: Ajoutez les crevettes et arrêtez après 4 min, dès qu’elles se recourbent.
    en: Add the prawns and stop after 4 min, as soon as they curl.
