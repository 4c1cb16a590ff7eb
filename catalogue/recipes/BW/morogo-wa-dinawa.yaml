title: {fr: Morogo wa dinawa, en: Morogo wa dinawa}
aliases: [morogo]
summary:
  fr: Feuilles de haricot longuement cuites et pâte de sorgho, le repas des terres de culture.
  en: Long-cooked bean leaves with stiff sorghum, the meal out at the ploughing lands.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
art: {vessel: enamel, plating: beside, base: mash brown, sauce: leafy dark_green, toppings: [onion]}
ingredients:
  - 550 g cowpea_leaves
  - 1.4 l water
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 3 tbsp vegetable_oil
  - 330 g sorghum_flour
  - salt
steps:
  - fr: Faites bouillir les feuilles de niébé 30 min dans le quart de l’eau, jusqu’à ce qu’elles soient presque à sec.
    en: Boil the cowpea leaves in a quarter of the water for 30 min, until almost dry.
  - fr: Ajoutez l’oignon, les tomates, l’huile et du sel, et laissez rissoler doucement 20 min.
    en: Add the onion, tomatoes, oil and salt, and let them fry gently for 20 min.
  - fr: Pendant ce temps, versez la farine de sorgho dans le reste de l’eau bouillante en fouettant ; couvrez ce bogobe 20 min à feu doux avant de le servir avec les feuilles.
    en: Meanwhile, whisk the sorghum flour into the remaining boiling water; cover this bogobe for 20 min over low heat before serving it with the greens.
