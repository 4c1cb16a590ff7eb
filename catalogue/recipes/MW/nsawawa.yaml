title: {fr: Nsawawa, en: Nsawawa}
aliases: [sawawa, petits pois à la tomate]
summary:
  fr: Petits pois des plateaux de Dedza bouillis puis roulés dans la tomate, un ndiwo de la saison fraîche.
  en: Peas from the Dedza uplands, boiled and then rolled in tomato, a cool-season relish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 3
freezes: true
same_as: bi-ubushaza
starch: {side: mw-nsima, dish: {fr: Nsawawa, en: Nsawawa}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: chunky red, toppings: [peas]}
ingredients:
  - 550 g peas | écossés | shelled
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 4 tomato | bien mûres, hachées | very ripe, chopped
  - 1 l water for_starch | pour le nsima | for the nsima
  - 300 g maize_flour for_starch
  - salt
steps:
  - fr: Couvrez tout juste les petits pois d’eau salée et faites-les bouillir 12 min.
    en: Only just cover the peas with salted water and boil them for 12 min.
  - fr: Faites frire l’oignon dans l’huile, ajoutez les tomates et écrasez-les à la cuillère pendant 8 min.
    en: Fry the onion in the oil, add the tomatoes and mash them with a spoon for 8 min.
  - fr: Pendant ce temps, mêlez à l’eau tiède un tiers de la farine de maïs, faites bouillir 10 min, puis battez le nsima avec les deux autres tiers.
    en: Meanwhile, blend a third of the maize flour into the warm water, boil for 10 min, then beat the nsima with the other two thirds.
    for_starch: true
  - fr: Versez dans la sauce les pois et la moitié de leur eau, et laissez-les s’en imprégner 7 min.
    en: Tip the peas and half their water into the sauce, and let them take it up for 7 min.
