title: {fr: Riz blanc, en: White rice}
aliases: [diri, douri, diri blan]
summary:
  fr: Basmati cuit à grande eau puis égoutté, comme on le fait à Maurice pour les caris, les rougailles et les bouillons.
  en: Basmati boiled in plenty of water and drained, the Mauritian way for curries, rougailles and broths.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: rice}
ingredients:
  - 340 g basmati_rice
  - 2 l water
  - 1 tsp salt
steps:
  - fr: Frottez le riz sous le robinet, puis plongez-le dans l’eau bouillante salée.
    en: Rub the rice under the tap, then drop it into the boiling salted water.
  - fr: "Après 10 min, écrasez un grain entre les doigts : s’il cède presque entièrement, égouttez."
    en: "After 10 min, crush a grain between your fingers: if it gives almost all the way, drain."
  - fr: Remettez-le dans la casserole chaude, couvrez et attendez 8 min hors du feu.
    en: Put it back in the hot pan, cover and wait 8 min off the heat.
