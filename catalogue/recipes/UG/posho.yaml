title: {fr: Posho, en: Posho}
aliases: [kawunga, akawunga, pâte de maïs]
summary:
  fr: Le pain de maïs dense des écoles et des familles ougandaises, appelé aussi kawunga.
  en: The dense maize meal of Ugandan schools and homes, also called kawunga.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 1
same_as: ke-ugali
art: {vessel: calabash, plating: pool, base: ball}
ingredients:
  - 1 l water
  - 380 g maize_flour
steps:
  - fr: Faites bouillir l’eau et gardez-en une louche à part.
    en: Boil the water and keep a ladleful back.
  - fr: Versez la farine de maïs en tas dans la casserole et malaxez 6 min à feu moyen avec un bâton plat, en détendant avec l’eau réservée s’il reste des poches sèches.
    en: Heap the maize flour into the pan and mingle it with a flat stick for 6 min over medium heat, loosening any dry pockets with the reserved water.
  - fr: Aplatissez le dessus, couvrez et laissez étuver 10 min tout doucement, puis découpez avec le bord d’une soucoupe.
    en: Flatten the top, cover and let it steam very gently for 10 min, then cut portions with the edge of a saucer.
