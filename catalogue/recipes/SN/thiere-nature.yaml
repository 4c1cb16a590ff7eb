title: {fr: Couscous de mil, en: Millet couscous}
aliases: [thiéré, cere, thiéré nature]
summary:
  fr: Le thiéré acheté précuit et réchauffé à la vapeur, qui boit les sauces du soir.
  en: Thiéré bought precooked and steamed again, to soak up the evening’s sauce.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 2
freezes: true
art: {vessel: calabash, plating: pool, base: couscous tan}
ingredients:
  - 350 g millet_couscous | sec, précuit | dried, precooked
  - 400 ml water | tiède | warm
  - 0.5 tsp salt
steps:
  - fr: Salez l’eau tiède, arrosez-en le couscous de mil et laissez-le gonfler 5 min. Frottez-le entre les paumes pour séparer les grains.
    en: Salt the warm water, sprinkle it over the millet couscous and let it swell for 5 min. Rub it between your palms to part the grains.
  - fr: Passez-le 15 min à la vapeur dans un couscoussier garni d’un linge fin, jusqu’à ce qu’il soit moelleux, puis égrenez-le dans le plat.
    en: Steam it for 15 min in a steamer lined with thin cloth, until soft, then fluff it in the serving dish.
