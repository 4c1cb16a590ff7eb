title: {fr: Xima, en: Xima}
aliases: [chima, upswa, massa de milho]
summary:
  fr: La pâte de maïs blanche du Mozambique, assez souple pour se gorger de caril.
  en: Mozambique’s white maize meal, soft enough to soak up a caril.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 0
same_as: mw-nsima
art: {vessel: clay, plating: pool, base: ball}
ingredients:
  - 340 g maize_flour
  - 1.2 l water
  - 0.5 tsp salt
steps:
  - fr: Détrempez la moitié de la farine de maïs avec le tiers de l’eau. Faites bouillir le reste de l’eau avec le sel.
    en: Mix half the maize flour with a third of the water. Boil the remaining water with the salt.
  - fr: Versez-y la farine détrempée sans cesser de tourner et laissez cuire 12 min à petits bouillons.
    en: Pour in the slaked flour, stirring all the time, and leave at a slow bubble for 12 min.
  - fr: Épaississez avec la farine sèche, battez 6 min à feu doux, puis tassez chaque part dans un bol rincé et renversez-la.
    en: Thicken with the dry flour, beat for 6 min over low heat, then press each helping into a rinsed bowl and turn it out.
