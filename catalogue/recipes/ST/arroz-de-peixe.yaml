title: {fr: Riz au poisson fumé et au micocó, en: Smoked fish rice with micocó}
aliases: [arroz de peixe]
summary:
  fr: Riz cuit avec un peu de poisson fumé, de la tomate et le basilic des îles, un repas de semaine en une marmite.
  en: Rice cooked with a little smoked fish, tomato and island basil, a weekday meal in one pot.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [smoked_fish, leaves]}
ingredients:
  - 350 g rice
  - 220 g smoked_fish
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 2 clove garlic | écrasé | crushed
  - 1 bay_leaf
  - 5 sprig scent_leaf | micocó | micocó
  - 3 tbsp vegetable_oil
  - 700 ml water
  - salt
steps:
  - fr: Rincez le poisson fumé à l’eau chaude et défaites-le en retirant peau et arêtes.
    en: Rinse the smoked fish in hot water and pull it apart, removing skin and bones.
  - fr: Faites-le revenir 8 min dans l’huile avec l’oignon, l’ail, les tomates et le laurier.
    en: Fry it in the oil for 8 min with the onion, garlic, tomatoes and bay leaf.
  - fr: Ajoutez l’eau, goûtez-la avant de saler et jetez-y le riz dès qu’elle bout. Couvrez et laissez 20 min à feu doux.
    en: Add the water, taste it before adding salt and throw in the rice as soon as it boils. Cover and leave for 20 min on low heat.
  - fr: Enfouissez le basilic ciselé dans le riz et attendez 5 min avant de servir.
    en: Bury the shredded scent leaf in the rice and wait 5 min before serving.
