title: {fr: Check-check, en: Check-check fried rice}
aliases: [Ghana fried rice]
summary:
  fr: Riz sauté, poulet et shito, la barquette des kiosques ouverts toute la nuit.
  en: Fried rice, chicken and shito, the takeaway box from all-night kiosks.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 1
art: {vessel: plate, plating: beside, base: rice tan, toppings: [drumstick, cabbage, carrot]}
ingredients:
  - 320 g rice
  - 4 chicken_thigh
  - 4 tbsp soy_sauce
  - 20 g ginger | râpé | grated
  - 2 egg
  - 2 carrot | en petits dés | finely diced
  - 4 spring_onion | ciselés | sliced
  - 3 tbsp vegetable_oil
  - 200 g cabbage | émincé | shredded
  - 2 tbsp mayonnaise
  - 2 tbsp shito optional
steps:
  - fr: Frottez le poulet de gingembre et de la moitié de la sauce soja. Rôtissez-le 35 min au four préchauffé à 210 °C, jusqu’à ce que le jus coule clair.
    en: Rub the chicken with the ginger and half the soy sauce. Roast in a preheated oven at 210 °C for 35 min, until the juices run clear.
  - fr: Pendant ce temps, faites bouillir le riz 12 min et étalez-le pour qu’il sèche.
    en: Meanwhile, boil the rice for 12 min and spread it out to dry.
  - fr: Dans un wok, faites sauter les carottes 3 min dans l’huile, brouillez les œufs, puis ajoutez le riz, les oignons verts et le reste de sauce soja et remuez 4 min à feu vif.
    en: In a wok, stir-fry the carrots in the oil for 3 min, scramble in the eggs, then add the rice, spring onions and remaining soy sauce for 4 min on full heat.
  - fr: Servez avec le poulet, le chou lié de mayonnaise et une pointe de shito.
    en: Serve with the chicken, the cabbage dressed in mayonnaise and a dab of shito.
