title: {fr: Lepu et papa, en: Lepu with papa}
summary:
  fr: Pousses de courge et tout jeunes fruits étuvés ensemble, le légume de l’été au Lesotho.
  en: Pumpkin shoots and baby squash stewed together, the vegetable of Lesotho’s summer.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
starch: {side: za-stywe-pap, dish: {fr: Lepu, en: Lepu}, alternatives: [bw-bogobe]}
art: {vessel: clay, plating: beside, base: mash white, sauce: leafy light_green, toppings: [courgette]}
ingredients:
  - 450 g pumpkin_leaves | jeunes | young
  - 2 courgette | à défaut de toutes jeunes courges | in place of baby pumpkins
  - 3 tbsp vegetable_oil
  - 350 g maize_flour for_starch
  - salt
steps:
  - fr: Tirez les fils piquants des feuilles de courge en partant de la tige, puis lavez-les et hachez-les.
    en: Pull the prickly strings off the pumpkin leaves from the stalk end, then wash and chop them.
  - fr: Mettez-les dans très peu d’eau salée avec les courgettes en dés et laissez cuire à couvert 20 min à feu moyen.
    en: Put them in very little salted water with the diced courgettes and cook, covered, for 20 min over medium heat.
  - fr: Pendant ce temps, préparez la papa en remuant la farine de maïs dans une fois et demie son volume d’eau bouillante, et laissez-la étuver 20 min.
    en: Meanwhile, make the papa by stirring the maize flour into one and a half times its volume of boiling water, and let it steam for 20 min.
    for_starch: true
  - fr: Ajoutez l’huile aux légumes et écrasez les courgettes dans les feuilles.
    en: Add the oil to the vegetables and mash the courgettes into the leaves.
