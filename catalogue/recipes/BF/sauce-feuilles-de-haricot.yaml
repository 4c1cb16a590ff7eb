title: {fr: Sauce aux feuilles de haricot, en: Bean leaf sauce with tô}
summary:
  fr: Feuilles et grains de niébé dans la même sauce, en version sans viande, pour le tô de la saison des pluies.
  en: Bean leaves and beans in the same sauce, in its meatless version, for tô in the rainy season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
freezes: true
starch: {side: bf-to-de-sorgho, dish: {fr: Sauce aux feuilles de haricot, en: Bean leaf sauce}, alternatives: [bf-to-de-mais, ml-to-de-mil, sn-thiere-nature]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: leafy dark_green, toppings: [beans cream]}
ingredients:
  - 350 g cowpea_leaves | hachées | chopped
  - 100 g black_eyed_peas
  - 1 onion | haché | chopped
  - 2 tbsp soumbala
  - 2 tbsp shea_butter
  - 300 g sorghum_flour for_starch
  - 1.2 l water for_starch | pour le tô | for the tô
  - 1 l water | pour la sauce | for the sauce
  - salt
steps:
  - fr: Concassez le niébé au mortier. Faites-le bouillir à feu vif 10 min dans l’eau de la sauce, puis 20 min à feu doux, à couvert.
    en: Crack the black-eyed beans in a mortar. Boil them hard for 10 min in the water for the sauce, then for 20 min on low, covered.
  - fr: Ajoutez les feuilles de niébé, l’oignon, le soumbala et du sel et cuisez 25 min à couvert, jusqu’à ce que les grains fondent.
    en: Add the cowpea leaves, onion, locust beans and salt and cook, covered, for 25 min, until the beans fall apart.
  - fr: Pendant ce temps, tournez la farine de sorgho dans l’eau du tô, en partant à froid, 20 min sur feu moyen, jusqu’à obtenir un tô épais.
    en: Meanwhile, stir the sorghum flour in its own water, starting from cold, for 20 min over medium heat, to a thick tô.
    for_starch: true
  - fr: Faites fondre le beurre de karité sur la sauce juste avant de la servir.
    en: Melt the shea butter over the sauce just before serving.
