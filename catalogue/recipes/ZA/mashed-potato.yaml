title: {fr: Purée de pommes de terre, en: Mashed potato}
aliases: [kapokaartappels, mash]
summary:
  fr: Une purée légère au lait et au beurre, pour les boulettes et les viandes en sauce.
  en: Fluffy mash with milk and butter, for meatballs and anything with gravy.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 2
art: {vessel: clay, plating: pool, base: mash cream}
ingredients:
  - 1 kg potato | farineuses | floury
  - 150 ml milk | chaud | hot
  - 25 g butter
  - salt
steps:
  - fr: Cuisez les pommes de terre, pelées et en quartiers, 20 min à l’eau salée. Égouttez-les et laissez la vapeur s’échapper.
    en: Cook the peeled, quartered potatoes in salted water for 20 min. Drain them and let the steam escape.
  - fr: Écrasez-les avec le beurre, puis fouettez-y le lait et rectifiez le sel.
    en: Crush them with the butter, then whip in the milk and correct the salt.
