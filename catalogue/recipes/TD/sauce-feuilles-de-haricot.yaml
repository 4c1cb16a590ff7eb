title: {fr: Sauce de feuilles de haricot, en: Chadian bean leaf sauce}
summary:
  fr: De jeunes feuilles de niébé liées à l’arachide, la sauce sans viande de la saison des pluies.
  en: Young cowpea leaves bound with peanut, the meatless sauce of the rainy season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
starch: {side: td-boule-de-sorgho, dish: {fr: Sauce de feuilles de haricot, en: Chadian bean leaf sauce}, alternatives: [td-boule-de-mil, td-boule-de-mais]}
art: {vessel: calabash, plating: beside, base: ball brown, sauce: leafy dark_green}
ingredients:
  - 450 g cowpea_leaves
  - 100 g peanut_paste
  - 1 onion
  - 2 tomato
  - 1 pinch potash | natron | natron
  - 0.5 tsp chilli_powder optional
  - 550 ml water | pour la sauce | for the sauce
  - 340 g sorghum_flour for_starch
  - 1 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Émincez les feuilles de niébé et faites-les bouillir 15 min dans l’eau de la sauce avec la potasse, qui les attendrit.
    en: Slice the cowpea leaves and boil them for 15 min in the water for the sauce with the potash, which softens them.
  - fr: Ajoutez l’oignon et les tomates hachés, le piment et du sel, puis la pâte d’arachide par cuillerées.
    en: Add the chopped onion and tomatoes, chilli powder and salt, then the peanut paste in spoonfuls.
  - fr: Laissez mijoter 22 min en remuant, jusqu’à ce que la sauce tienne sur les doigts.
    en: Simmer for 22 min, stirring, until the sauce is thick enough to pick up.
  - fr: Pendant ce temps, tournez la farine de sorgho 15 min dans son eau bouillante et renversez la boule au milieu du plat.
    en: Meanwhile, stir the sorghum flour into its boiling water for 15 min, until stiff, and turn the boule out into the middle of the dish.
    for_starch: true
