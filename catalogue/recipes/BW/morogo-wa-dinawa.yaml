title: {fr: Morogo wa dinawa, en: Morogo wa dinawa}
aliases: [morogo]
summary:
  fr: Feuilles de haricot longuement cuites et pâte de sorgho, le repas des terres de culture.
  en: Long-cooked bean leaves with stiff sorghum, the meal out at the ploughing lands.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
freezes: true
starch: {side: bw-bogobe, dish: {fr: Morogo wa dinawa, en: Morogo wa dinawa}, alternatives: [za-stywe-pap]}
art: {vessel: enamel, plating: beside, base: mash brown, sauce: leafy dark_green, toppings: [onion]}
ingredients:
  - 550 g cowpea_leaves
  - 350 ml water | pour les feuilles | for the leaves
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 3 tbsp vegetable_oil
  - 330 g sorghum_flour for_starch
  - 1 l water for_starch | pour le bogobe | for the bogobe
  - salt
steps:
  - fr: Faites bouillir les feuilles de niébé 30 min dans l’eau, jusqu’à ce qu’elles soient presque à sec.
    en: Boil the cowpea leaves in the water for 30 min, until almost dry.
  - fr: Ajoutez l’oignon, les tomates, l’huile et du sel, et laissez rissoler doucement 20 min.
    en: Add the onion, tomatoes, oil and salt, and let them fry gently for 20 min.
  - fr: Pendant ce temps, versez la farine de sorgho dans son eau bouillante en fouettant ; couvrez ce bogobe 20 min à feu doux avant de le servir avec les feuilles.
    en: Meanwhile, whisk the sorghum flour into its boiling water; cover this bogobe for 20 min over low heat before serving it with the greens.
    for_starch: true
