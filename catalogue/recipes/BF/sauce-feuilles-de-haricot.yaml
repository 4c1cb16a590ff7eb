title: {fr: Sauce aux feuilles de haricot, en: Bean leaf sauce with tô}
summary:
  fr: Feuilles et grains de niébé dans la même sauce, en version sans viande, pour le tô de la saison des pluies.
  en: Bean leaves and beans in the same sauce, in its meatless version, for tô in the rainy season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
art: {vessel: clay, plating: beside, base: ball beige, sauce: leafy dark_green, toppings: [beans cream]}
ingredients:
  - 350 g cowpea_leaves | hachées | chopped
  - 100 g black_eyed_peas
  - 1 onion | haché | chopped
  - 2 tbsp soumbala
  - 2 tbsp shea_butter
  - 300 g sorghum_flour
  - 2.2 l water
  - salt
steps:
  - fr: Concassez le niébé au mortier. Faites-le bouillir à feu vif 10 min dans un peu moins de la moitié de l’eau, puis 20 min à feu doux, à couvert.
    en: Crack the black-eyed beans in a mortar. Boil hard for 10 min in just under half the water, then cover and simmer for 20 min.
  - fr: Ajoutez les feuilles de niébé, l’oignon, le soumbala et du sel et cuisez 25 min à couvert, jusqu’à ce que les grains fondent.
    en: Add the cowpea leaves, onion, locust beans and salt and cook, covered, for 25 min, until the beans fall apart.
  - fr: Pendant ce temps, tournez la farine de sorgho dans l’eau restante, en partant à froid, 20 min sur feu moyen, jusqu’à obtenir un tô épais.
    en: Meanwhile, stir the sorghum flour in the remaining water, starting from cold, for 20 min over medium heat, to a thick tô.
  - fr: Faites fondre le beurre de karité sur la sauce juste avant de la servir avec le tô.
    en: Melt the shea butter over the sauce just before serving it with the tô.
