title: {fr: Fufu de maïs, en: Maize fufu}
aliases: [bukari]
summary:
  fr: La boule de maïs bien ferme du Katanga, où on l’appelle bukari.
  en: The very firm maize ball of Katanga, where it is called bukari.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 360 g maize_flour
  - 1.1 l water
steps:
  - fr: Quand l’eau est chaude sans bouillir, fouettez-y un tiers de la farine de maïs. Laissez cette bouillie cuire 10 min.
    en: When the water is hot but not boiling, whisk in a third of the maize flour. Leave this porridge to cook for 10 min.
  - fr: Ajoutez le reste peu à peu et malaxez 8 min au bâton, jusqu’à ce qu’il tienne debout dans la pâte. Servez en grosses boules.
    en: Add the rest gradually and knead with a wooden stick for 8 min, until the stick stands up in it. Serve in large balls.
