title: {fr: Manioc au coco et au poisson, en: Cassava and fish in coconut}
aliases: [mhogo wa nazi]
summary:
  fr: Manioc fondant et thon mijotés au lait de coco, un plat du soir très présent pendant le ramadan.
  en: Soft cassava and tuna simmered in coconut milk, an evening dish much seen during Ramadan.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
occasions: [iftar]
keeps: 2
goes_with: [km-poutou]
art: {vessel: clay, plating: pool, sauce: creamy cream, toppings: [cassava, fish_steak]}
ingredients:
  - 1 kg cassava
  - 400 g fresh_tuna | en gros cubes | in large cubes
  - 1 tin coconut_milk
  - 1 onion | émincé | sliced
  - 1 tbsp vegetable_oil
  - 0.5 tsp black_pepper
  - 150 ml water
  - salt
steps:
  - fr: Pelez le manioc à vif, fendez-le pour ôter la mèche centrale et faites bouillir les tronçons 25 min à grande eau, sans couvercle. Jetez cette eau.
    en: Peel the cassava thickly, split it to remove the central cord and boil the chunks in plenty of water for 25 min, uncovered. Throw this water away.
  - fr: Pendant ce temps, salez et poivrez le thon et saisissez-le 4 min dans l’huile avec l’oignon.
    en: Meanwhile, season the tuna with salt and the pepper and sear it in the oil for 4 min with the onion.
  - fr: Réunissez le manioc et le poisson, versez le lait de coco et l’eau mesurée, et laissez frémir 18 min.
    en: Put the cassava and fish together, pour in the coconut milk and measured water, and simmer for 18 min.
  - fr: Arrêtez quand les bords du manioc fondent dans la sauce, et rectifiez le sel et le poivre.
    en: Stop when the edges of the cassava melt into the sauce, and adjust the salt and pepper.
