title: {fr: Thiéré au niébé, en: Millet couscous with black-eyed beans}
aliases: [cere ñebbe]
summary:
  fr: Couscous de mil mouillé d’une sauce claire au niébé, un dîner des campagnes, ici sans viande ni poisson séché.
  en: Millet couscous moistened with a thin bean sauce, a country dinner, here without meat or dried fish.
type: main
meals: [dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: clay, plating: beside, base: couscous tan, sauce: beans rust, toppings: [beans cream]}
ingredients:
  - 180 g black_eyed_peas
  - 1.4 l water | pour la sauce | for the sauce
  - 2 onion
  - 3 tomato
  - 2 dried_chilli optional
  - 1 tbsp vegetable_oil
  - 280 g millet_couscous
  - 2 tsp baobab_leaf_powder
  - salt
steps:
  - fr: Mettez le niébé trié dans l’eau, tenez-le 10 min à forte ébullition, puis laissez cuire à couvert 20 min à feu moyen.
    en: Put the picked-over beans in the water, hold at a hard boil for 10 min, then cook, covered, for 20 min over medium heat.
  - fr: "Écrasez au mortier les oignons, les tomates et les piments. Ajoutez-les avec l’huile et du sel et cuisez 25 min : il doit rester beaucoup de jus."
    en: Crush the onions, tomatoes and chillies in a mortar. Add them with the oil and salt and cook for 25 min; plenty of liquid should remain.
  - fr: Pendant ce temps, aspergez le couscous de mil de son volume d’eau et posez-le 15 min dans un panier vapeur sur la marmite. Frottez-le de poudre de feuilles de baobab.
    en: Meanwhile, sprinkle the millet couscous with its own volume of water and steam it over the pot for 15 min. Rub in the baobab leaf powder.
  - fr: Versez d’abord le jus sur le mil, laissez-le boire, puis ajoutez les haricots.
    en: Pour the liquid over the millet first, let it soak in, then add the beans.
