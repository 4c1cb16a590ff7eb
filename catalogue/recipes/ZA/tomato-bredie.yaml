title: {fr: Bredie à la tomate, en: Tomato bredie}
aliases: [tamatiebredie]
summary:
  fr: Mouton braisé sans eau dans des tomates mûres et des épices douces, pour les hivers pluvieux du Cap.
  en: Mutton braised without water in ripe tomatoes and sweet spice, for rainy Cape winters.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 130
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Bredie à la tomate, en: Tomato bredie}, alternatives: [za-samp, za-stywe-pap]}
art: {vessel: plate, plating: beside, base: rice, sauce: chunky crimson, toppings: [meat, potato, cinnamon]}
ingredients:
  - 750 g lamb | collier | neck
  - 8 tomato | pelées et concassées | peeled and chopped
  - 2 onion | émincés | sliced
  - 2 potato
  - 1 cinnamon_stick
  - 3 cloves
  - 2 tsp sugar
  - 1 tbsp vegetable_oil
  - 280 g rice for_starch
  - salt
steps:
  - fr: Faites brunir lentement les oignons 10 min dans l’huile avec la cannelle et les clous de girofle, puis le mouton 12 min.
    en: Slowly brown the onions in the oil for 10 min with the cinnamon stick and cloves, then the lamb for 12 min.
  - fr: Ajoutez les tomates, salez et laissez cuire à couvert 1 h à feu doux.
    en: Add the tomatoes, season and cook, covered, for 1 h over low heat.
  - fr: Enfoncez-y les pommes de terre en quartiers, ajoutez le sucre et cuisez 40 min, en découvrant vers la fin pour une sauce dense et sombre.
    en: Push in the quartered potatoes, add the sugar and cook for 40 min, uncovering near the end for a dense, dark sauce.
  - fr: Pendant ce temps, faites bouillir le riz 15 min à l’eau salée, égouttez-le et servez-le sous le bredie.
    en: Meanwhile, boil the rice in salted water for 15 min, drain it and serve under the bredie.
    for_starch: true
