title: {fr: Sabaayad, en: Sabaayad}
aliases: [kimis]
summary:
  fr: Pain plat carré et feuilleté, qui gonfle à la poêle, mangé le matin avec du miel.
  en: A square, flaky flatbread that puffs in the pan, eaten in the morning with honey.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 70
frequency: everyday
keeps: 2
freezes: true
goes_with: [so-shaah]
art: {vessel: basket, plating: pile, sauce: clear gold, toppings: [pancake tan]}
ingredients:
  - 280 g wheat_flour
  - 100 g wholemeal_flour
  - 230 ml water
  - 5 tbsp vegetable_oil
  - 3 tbsp honey optional
  - 1 tsp salt
steps:
  - fr: Pétrissez 8 min la farine blanche, la farine complète, le sel et l’eau, puis laissez reposer 30 min.
    en: Knead the plain flour, wholemeal flour, salt and water for 8 min, then rest for 30 min.
  - fr: Étalez des boules de pâte, enduisez-les d’huile et repliez les quatre côtés. Abaissez de nouveau en carrés de 3 mm d’épaisseur.
    en: Roll out balls of dough, smear with oil and fold in all four sides. Roll again into squares 3 mm thick.
  - fr: Posez sur une poêle chaude ; dès que le pain gonfle, huilez-le et retournez-le. Comptez 3 min en tout.
    en: Lay in a hot pan; as soon as the bread puffs, oil and turn it. Allow 3 min in all.
  - fr: Froissez entre les mains pour ouvrir les feuillets et servez avec le miel.
    en: Crumple between your hands to open the layers and serve with the honey.
