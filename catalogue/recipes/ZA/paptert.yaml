title: {fr: Paptert, en: Paptert}
aliases: [pap tart]
summary:
  fr: Gratin de pap en couches, à la tomate, aux champignons et au fromage, apporté aux braais, ici sans lard.
  en: A layered bake of pap, tomato, mushrooms and cheese that guests bring to a braai, here without bacon.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 70
frequency: sometimes
keeps: 3
art: {vessel: skillet, plating: pool, base: bake yellow, toppings: [tomato, mushroom]}
ingredients:
  - 400 g maize_flour
  - 1.3 l water
  - 1 tin tinned_tomatoes
  - 250 g mushroom
  - 1 onion
  - 1 green_pepper
  - 160 g hard_cheese | râpé | grated
  - 180 ml cream
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Cuisez la farine de maïs 20 min dans l’eau salée, en un pap qui s’étale encore.
    en: Cook the maize flour in the salted water for 20 min, to a pap that still spreads.
  - fr: Pendant ce temps, faites sauter dans l’huile l’oignon, le poivron et les champignons émincés, puis laissez-les réduire 10 min avec les tomates.
    en: Meanwhile, sauté the sliced onion, green pepper and mushrooms in the oil, then reduce them with the tomatoes for 10 min.
  - fr: Alternez dans un plat pap, sauce et fromage, en finissant par celui-ci. Piquez et arrosez de crème.
    en: Alternate pap, sauce and cheese in a dish, ending with cheese. Prick and pour the cream over.
  - fr: Gratinez 30 min au four préchauffé à 180 °C et attendez 10 min pour couper.
    en: Bake in a preheated oven at 180 °C for 30 min and wait 10 min before cutting.
