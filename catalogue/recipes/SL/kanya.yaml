title: {fr: Kanya, en: Kanya}
aliases: [kanyah]
summary:
  fr: Riz grillé, arachide et sucre pilés en carrés friables, la douceur des écoliers.
  en: Parched rice, peanuts and sugar pounded into crumbly squares, the schoolchild’s sweet.
type: dessert
servings: 10
minutes: 35
frequency: sometimes
keeps: 7
art: {vessel: plate, plating: pile, toppings: [square beige, peanut]}
ingredients:
  - 140 g rice_flour
  - 220 g roasted_peanuts | sans peau | skinned
  - 90 g sugar
steps:
  - fr: Faites blondir la farine de riz 8 min dans une poêle sèche, sans la quitter des yeux.
    en: Parch the rice flour in a dry pan for 8 min, without taking your eyes off it.
  - fr: Pilez les arachides presque en pâte, puis ajoutez le sucre et la farine et pilez jusqu’à obtenir une texture de sable mouillé.
    en: Pound the peanuts almost to a paste, then add the sugar and flour and pound to the texture of wet sand.
  - fr: Tassez très fort dans un petit plat, attendez 15 min et coupez en carrés.
    en: Press very hard into a small dish, wait 15 min and cut into squares.
