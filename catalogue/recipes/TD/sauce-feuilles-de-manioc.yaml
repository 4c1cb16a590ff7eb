title: {fr: Sauce de feuilles de manioc, en: Chadian cassava leaf sauce}
summary:
  fr: Des feuilles de manioc pilées, longuement cuites avec de l’arachide et du poisson fumé, une sauce du Sud.
  en: Pounded cassava leaves, slowly cooked with peanut and smoked fish, a sauce of the south.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: regional
keeps: 3
freezes: true
same_as: cf-ngunza
starch: {side: td-boule-de-sorgho, dish: {fr: Sauce de feuilles de manioc, en: Chadian cassava leaf sauce}, alternatives: [cf-gozo, td-boule-de-mais, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: ball brown, sauce: leafy dark_green, toppings: [smoked_fish]}
ingredients:
  - 500 g cassava_leaves | pilées | pounded
  - 1.2 l water | pour la sauce | for the sauce
  - 150 g smoked_catfish
  - 1 onion | haché | chopped
  - 2 clove garlic | écrasé | crushed
  - 100 g peanut_paste
  - 0.5 tsp chilli_powder optional
  - 320 g sorghum_flour for_starch
  - 950 ml water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Faites bouillir les feuilles de manioc 45 min dans l’eau de la sauce, à feu moyen et sans couvercle. N’abrégez pas, car elles sont toxiques crues.
    en: Boil the cassava leaves in the water for the sauce for 45 min, on medium heat with no lid. Do not cut this short, as they are toxic raw.
  - fr: Pendant ce temps, rincez le silure fumé à l’eau chaude et émiettez sa chair en retirant les arêtes.
    en: Meanwhile, rinse the smoked catfish in hot water and flake its flesh, picking out the bones.
  - fr: Ajoutez aux feuilles le poisson, l’oignon, l’ail, la pâte d’arachide, le piment et du sel. Laissez mijoter 30 min à feu doux, en remuant souvent et en ajoutant de l’eau si le fond attache, jusqu’à ce que le gras perle.
    en: Add the fish, onion, garlic, peanut paste, chilli powder and salt to the leaves. Simmer gently for 30 min, stirring often and adding water if the bottom catches, until beads of fat appear.
  - fr: Pendant ce temps, battez la farine de sorgho dans son eau bouillante 15 min à feu doux, puis moulez la boule dans une calebasse humide.
    en: Meanwhile, beat the sorghum flour into its boiling water over low heat for 15 min, then shape the boule in a damp calabash.
    for_starch: true
