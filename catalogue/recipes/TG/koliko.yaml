title: {fr: Koliko et omelette, en: Koliko with omelette}
aliases: [coliko]
summary:
  fr: Igname frite, jus de tomate épicé et omelette, le dîner pris sur un banc au bord de la route.
  en: Fried yam, spiced tomato gravy and an omelette, dinner on a bench by the road.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: beside, base: fries cream, sauce: smooth red, toppings: [round_pancake yellow, onion]}
ingredients:
  - 1.1 kg yam
  - 700 ml vegetable_oil for_frying
  - 4 tomato | mixées | blended
  - 1 onion | émincé | sliced
  - 1 pinch aniseed
  - 1 tsp chilli_powder optional
  - 4 egg
  - salt
steps:
  - fr: Coupez l’igname pelée en quartiers minces, blanchissez-les 4 min à l’eau salée et séchez-les sur un linge.
    en: Cut the peeled yam into slim wedges, blanch in salted water for 4 min and dry on a cloth.
  - fr: Faites-les frire 12 min par fournée dans l’huile à 175 °C, jusqu’à ce qu’ils soient blonds et croustillants. Égouttez bien.
    en: Fry in the oil at 175 °C for 12 min per batch, until pale gold and crisp. Drain well.
  - fr: Pendant ce temps, réduisez les tomates avec l’anis, le piment, du sel et un peu d’huile.
    en: Meanwhile, reduce the tomatoes with the aniseed, chilli powder, salt and a little oil.
  - fr: Battez les œufs avec l’oignon, cuisez l’omelette 4 min et partagez-la sur le koliko arrosé de sauce.
    en: Beat the eggs with the onion, cook the omelette for 4 min and share it over the yam and its sauce.
