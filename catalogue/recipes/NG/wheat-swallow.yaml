title: {fr: Pâte de blé, en: Wheat swallow}
aliases: [wheat meal, tuwon alkama]
summary:
  fr: Boule brune de farine complète, appelée simplement « wheat » au Sud et tuwon alkama au Nord.
  en: A brown ball of wholemeal flour, called simply “wheat” in the South and tuwon alkama in the North.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: beside, base: ball tan}
ingredients:
  - 360 g wholemeal_flour | fine | finely milled
  - 950 ml water
steps:
  - fr: Quand l’eau bout, mettez-en une louche de côté, réduisez le feu et ajoutez la farine complète en trois fois, en battant fort.
    en: When the water boils, put a ladleful to one side, reduce the heat and add the wholemeal flour in three lots, beating hard.
  - fr: Reversez cette eau autour de la pâte et laissez cuire 10 min à couvert, pour ôter le goût de cru.
    en: Pour that water back round the dough and cook, covered, for 10 min to lose the raw taste.
  - fr: Pétrissez à la spatule jusqu’à ce qu’elle ne colle plus à la casserole, puis façonnez des boules.
    en: Knead with the spatula until it stops sticking to the pan, then shape into balls.
