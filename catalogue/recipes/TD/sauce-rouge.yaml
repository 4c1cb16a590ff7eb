title: {fr: Sauce rouge aux pommes de terre, en: Red sauce with potatoes}
summary:
  fr: Bœuf et pommes de terre dans une sauce tomate aux oignons fondus, pour le riz ou le kissar.
  en: Beef and potatoes in a tomato sauce of melted onions, for rice or kissar.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
occasions: [ceremony]
keeps: 3
starch: {side: ci-riz-blanc, dish: {fr: Sauce rouge aux pommes de terre, en: Red sauce with potatoes}, alternatives: [td-kissar, sn-pain]}
art: {vessel: clay, plating: beside, base: rice white, sauce: chunky red, toppings: [meat, potato]}
ingredients:
  - 450 g beef | en morceaux | in chunks
  - 3 potato
  - 3 onion | émincés | sliced
  - 3 tbsp tomato_paste
  - 3 clove garlic
  - 1 tsp ground_coriander
  - 0.5 tsp black_pepper
  - 1 green_chilli optional
  - 3 tbsp peanut_oil
  - 800 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Faites fondre les oignons 10 min dans l’huile, puis saisissez-y le bœuf 6 min avec le concentré de tomate.
    en: Soften the onions in the oil for 10 min, then sear the beef among them for 6 min with the tomato purée.
  - fr: Mouillez avec l’eau, salez et laissez cuire 40 min à feu doux, marmite fermée.
    en: Add the water, season and cook for 40 min on low in the closed pot.
  - fr: Ajoutez les pommes de terre pelées, en quartiers, le piment et l’ail pilé avec la coriandre et le poivre. Poursuivez 25 min, jusqu’à ce que l’huile rougisse en surface.
    en: Add the peeled, quartered potatoes, the chilli and the garlic pounded with the coriander and black pepper. Go on for 25 min, until the oil shows red on top.
  - fr: Pendant ce temps, faites bouillir le riz 15 min à l’eau salée, égouttez-le et étalez-le sur le plateau pour recevoir la sauce.
    en: Meanwhile, boil the rice in salted water for 15 min, drain it and spread it on the tray to take the sauce.
    for_starch: true
