title: {fr: Tshidzimba, en: Tshidzimba}
aliases: [tihove]
summary:
  fr: Maïs concassé, pois de terre et arachide pilée, le plat venda des récoltes et des longues marches.
  en: Samp, jugo beans and pounded peanuts, the Venda dish for harvests and long walks.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 145
frequency: regional
keeps: 3
freezes: true
advance:
  hours: 12
  fr: Mettez à tremper le maïs concassé avec les pois bambara.
  en: Put the samp to soak with the Bambara beans.
art: {vessel: calabash, plating: pool, base: beans beige, toppings: [peanut, chickpeas brown]}
ingredients:
  - 240 g samp
  - 160 g bambara_beans
  - 110 g peanut_flour
  - salt
steps:
  - fr: Égouttez le maïs et les pois bambara, recouvrez-les largement d’eau et faites-les bouillir vivement 10 min.
    en: Drain the samp and Bambara beans, cover amply with water and boil hard for 10 min.
  - fr: Laissez cuire 1 h 45 à feu doux, jusqu’à ce qu’ils soient tendres et à peine couverts de liquide.
    en: Cook over low heat for 1 h 45, until tender and barely covered with liquid.
  - fr: Salez, répandez la poudre d’arachide en surface et laissez cuire à couvert 15 min à feu doux.
    en: Season, spread the ground peanuts over the surface and cook, covered, for 15 min over low heat.
  - fr: Battez 5 min à la cuillère en bois, jusqu’à ce que le tout se tienne.
    en: Beat with a wooden spoon for 5 min, until it all holds together.
