title: {fr: Bouillon de poisson frais, en: Congolese fresh fish broth}
summary:
  fr: Du silure du fleuve poché avec tomate, ciboule et gombo, dans lequel on trempe le foufou.
  en: River catfish poached with tomato, spring onion and okra, for dipping foufou.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: cd-fufu-de-manioc, dish: {fr: Bouillon de poisson frais, en: Congolese fresh fish broth}, alternatives: [cd-chikwangue, cm-plantains-verts-bouillis]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: clear orange, toppings: [fish_steak, okra]}
ingredients:
  - 800 g catfish | en darnes | in steaks
  - 3 tomato
  - 1 onion
  - 5 spring_onion
  - 3 clove garlic
  - 6 okra
  - 1 scotch_bonnet optional
  - 1 lemon
  - 1 tbsp vegetable_oil
  - 800 ml water | pour le bouillon | for the broth
  - 340 g cassava_flour for_starch
  - 850 ml water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Frottez le poisson-chat de jus de citron et de sel pour ôter son limon, puis rincez-le.
    en: Scour the catfish with lemon juice and salt to remove the slime, then rinse it.
  - fr: Pilez les oignons verts avec l’ail. Faites-les suer 5 min dans l’huile avec l’oignon et les tomates hachés, ajoutez l’eau du bouillon et laissez bouillir 10 min.
    en: Pound the spring onions with the garlic. Sweat them in the oil for 5 min with the chopped onion and tomatoes, add the water for the broth and boil for 10 min.
  - fr: Salez, déposez le poisson, les gombos et le piment entiers, et pochez 15 min, jusqu’à ce que la chair quitte l’arête.
    en: Season, lay in the fish with the whole okra and Scotch bonnet, and poach for 15 min, until the flesh leaves the bone.
  - fr: Pendant ce temps, malaxez la farine de manioc 8 min dans son eau bouillante, à feu doux, et formez des boules de foufou.
    en: Meanwhile, knead the cassava flour into its boiling water for 8 min on low and form balls of foufou.
    for_starch: true
