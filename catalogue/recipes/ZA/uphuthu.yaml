title: {fr: Uphuthu, en: Uphuthu}
aliases: [phuthu, krummelpap, putu pap]
summary:
  fr: Le pap sec et friable du KwaZulu-Natal, pour les currys, les légumes et les grillades.
  en: The dry, crumbly pap of KwaZulu-Natal, for curries, greens and grilled meat.
type: side
servings: 4
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: clay, plating: pool, base: couscous white}
ingredients:
  - 360 g maize_flour
  - 480 ml water
  - 0.5 tsp salt
steps:
  - fr: Amenez l’eau et le sel à ébullition, videz-y la farine de maïs sans remuer et couvrez 2 min.
    en: Bring the water and salt to the boil, empty in the maize flour without stirring and cover for 2 min.
  - fr: Brisez la masse avec une grande fourchette, jusqu’à ce qu’elle ressemble à du gros sable.
    en: Break up the mass with a large fork until it looks like coarse sand.
  - fr: Remettez le couvercle pour 30 min au plus bas du feu, en grattant le fond deux ou trois fois.
    en: Put the lid back for 30 min with the heat at its lowest, raking the bottom two or three times.
