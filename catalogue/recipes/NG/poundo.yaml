title: {fr: Poundo, en: Poundo}
aliases: [poundo yam, instant pounded yam]
summary:
  fr: L’igname pilée des soirs de semaine, tournée à la casserole à partir d’une farine instantanée.
  en: Weeknight pounded yam, turned in a saucepan from instant flour.
type: side
servings: 4
minutes: 15
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 360 g poundo_flour
  - 1.2 l water
steps:
  - fr: Chauffez l’eau jusqu’aux premiers bouillons et gardez-en le quart dans un pichet.
    en: Heat the water until it starts to bubble and keep a quarter of it in a jug.
  - fr: Sur feu doux, incorporez la farine de poundo par poignées, en travaillant 3 min au bâton.
    en: Over low heat, work in the poundo flour by the handful with a turning stick, for 3 min.
  - fr: Piquez la pâte, mouillez-la avec le contenu du pichet et laissez-la étuver 4 min sous un couvercle.
    en: Poke holes in the dough, wet it from the jug and let it steam under a lid for 4 min.
  - fr: Repliez-la sur elle-même jusqu’à ce qu’elle s’étire sans grumeau, puis partagez-la en boules.
    en: Fold it over on itself until it stretches without a lump, then divide it into balls.
