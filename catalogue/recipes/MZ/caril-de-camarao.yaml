title: {fr: Caril de camarão, en: Mozambican prawn curry}
aliases: [camarão com coco]
summary:
  fr: Crevettes dans une sauce épaisse de tomate et de coco, un curry de toute la côte mozambicaine.
  en: Prawns in a thick tomato and coconut sauce, a curry found all along the Mozambican coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Caril de camarão, en: Mozambican prawn curry}, alternatives: [tz-wali-wa-nazi, mz-xima]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy orange, toppings: [prawn], finish: herbs}
ingredients:
  - 650 g prawns
  - 250 ml coconut_milk
  - 3 tomato
  - 1 onion
  - 3 clove garlic
  - 1 tsp turmeric
  - 2 bird_chilli optional
  - 1 tbsp vegetable_oil
  - 280 g rice for_starch
  - salt
steps:
  - fr: Faites réduire l’oignon, l’ail et les tomates râpés 10 min dans l’huile avec le curcuma et les piments, et décortiquez les crevettes.
    en: Reduce the grated onion, garlic and tomatoes in the oil for 10 min with the turmeric and chillies, and peel the prawns.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans deux fois son volume d’eau salée.
    en: Meanwhile, cook the rice for 18 min under a lid in twice its volume of salted water.
    for_starch: true
  - fr: Versez le lait de coco dans la sauce, salez et remuez 3 min, jusqu’au frémissement.
    en: Pour the coconut milk into the sauce, season and stir for 3 min, until it simmers.
  - fr: Ajoutez les crevettes et arrêtez après 4 min, dès qu’elles se recourbent.
    en: Add the prawns and stop after 4 min, as soon as they curl.
