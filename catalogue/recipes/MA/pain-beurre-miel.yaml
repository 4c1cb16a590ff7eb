title: {fr: Pain chaud au beurre et au miel, en: Warm bread with butter and honey}
aliases: [zebda ou assel, خبز بالزبدة والعسل]
summary:
  fr: Le pain de la veille, ranimé à la poêle et trempé dans le beurre et le miel à l’heure du thé du matin.
  en: Yesterday’s bread, revived in a pan and dipped in butter and honey with the morning tea.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
goes_with: [ma-the-menthe]
art: {vessel: clay, plating: beside, base: loaf, sauce: smooth caramel, toppings: [butter]}
ingredients:
  - 360 g round_bread | de la veille | a day old
  - 45 g butter | mou | soft
  - 4 tbsp honey
steps:
  - fr: Passez une main mouillée sur la croûte du pain et chauffez-le 2 min par face dans une poêle couverte, jusqu’à ce qu’il redevienne souple.
    en: Run a wet hand over the crust of the bread and heat it in a covered pan for 2 min a side, until it is supple again.
  - fr: Posez le beurre au milieu d’une petite assiette et faites couler le miel tout autour. Ne donnez pas de miel à un enfant de moins d’un an.
    en: Put the butter in the middle of a small plate and let the honey run all round it. Do not give honey to a child under one.
  - fr: Rompez le pain brûlant et passez chaque bouchée dans l’un, puis dans l’autre.
    en: Pull the hot bread apart and drag each mouthful through one, then the other.
