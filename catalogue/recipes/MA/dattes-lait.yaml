title: {fr: Dattes et lait, en: Dates and milk}
aliases: [tmar ou hlib, تمر وحليب]
summary:
  fr: Quelques dattes et un verre de lait, la première bouchée au coucher du soleil pendant le ramadan.
  en: A few dates and a glass of milk, the first mouthful at sunset during Ramadan.
type: snack
servings: 4
minutes: 5
frequency: everyday
occasions: [iftar, suhoor, ceremony]
keeps: 0
art: {vessel: plate, plating: pile, sauce: creamy white, toppings: [date]}
ingredients:
  - 12 dates
  - 600 ml milk
  - 1 tsp orange_blossom_water optional
steps:
  - fr: Essuyez les dattes, entrouvrez-les pour vérifier qu’elles sont saines et rangez-les sur une assiette. Dénoyautez et coupez celles des jeunes enfants.
    en: Wipe the dates, ease them open to check that they are sound and arrange them on a plate. Stone and chop those for young children.
  - fr: Parfumez le lait de fleur d’oranger et servez-le dans de petits verres, frais ou à peine tiédi.
    en: Flavour the milk with the orange blossom water and serve it in small glasses, cool or barely warmed.
