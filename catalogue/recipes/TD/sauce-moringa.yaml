title: {fr: Sauce de feuilles de moringa, en: Chadian moringa leaf sauce}
aliases: [guiligandja]
summary:
  fr: Les feuilles de l’arbre de la cour, liées à l’arachide, que les Peuls du Chari-Baguirmi mangent avec la boule de mil.
  en: Leaves from the courtyard tree, thickened with peanut, which the Fulani of Chari-Baguirmi eat with millet boule.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: regional
keeps: 2
freezes: true
same_as: ng-miyan-zogale
starch: {side: td-boule-de-mil, dish: {fr: Sauce de feuilles de moringa, en: Chadian moringa leaf sauce}, alternatives: [td-boule-de-sorgho, td-boule-de-riz]}
art: {vessel: calabash, plating: beside, base: ball khaki, sauce: leafy green}
ingredients:
  - 300 g moringa_leaves
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 1 tbsp peanut_oil
  - 110 g peanut_paste
  - 0.5 tsp chilli_powder optional
  - 600 ml water | pour la sauce | for the sauce
  - 340 g millet_flour for_starch
  - 1 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Détachez les feuilles de moringa de leurs tiges, lavez-les et faites-les bouillir 7 min à grande eau. Égouttez-les pour ôter l’amertume.
    en: Strip the moringa leaves from their stalks, wash them and boil them in plenty of water for 7 min. Drain them to take away the bitterness.
  - fr: Faites revenir l’oignon et les tomates 5 min dans l’huile. Ajoutez la pâte d’arachide délayée dans l’eau de la sauce et laissez frémir 10 min.
    en: Fry the onion and tomatoes in the oil for 5 min. Add the peanut paste, thinned with the water for the sauce, and simmer for 10 min.
  - fr: Ajoutez les feuilles, le piment et du sel. Cuisez 15 min à feu doux en remuant souvent, jusqu’à ce que la sauce nappe la cuillère.
    en: Add the leaves, chilli powder and salt. Cook on low heat for 15 min, stirring often, until the sauce coats the spoon.
  - fr: Pendant ce temps, jetez la farine de mil par poignées dans son eau bouillante et remuez 15 min à feu doux, jusqu’à ce que la boule se détache de la marmite.
    en: Meanwhile, add the millet flour by the handful to its boiling water and stir on low heat for 15 min, until the boule comes away from the pot.
    for_starch: true
