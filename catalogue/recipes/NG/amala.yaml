title: {fr: Amala, en: Amala}
aliases: [amala isu, amala dudu, oka]
summary:
  fr: Pâte brune et légère de farine d’igname séchée, celle que les Yoruba préfèrent avec l’ewedu.
  en: A light, dark brown swallow of dried yam flour, the Yoruba favourite with ewedu.
type: side
servings: 4
minutes: 15
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: beside, base: ball dark_brown}
ingredients:
  - 340 g yam_flour | elubo, tamisé | elubo, sifted
  - 1.1 l water
steps:
  - fr: Portez l’eau à ébullition, prélevez-en une tasse et baissez le feu au minimum.
    en: Bring the water to the boil, take out a cupful and turn the heat right down.
  - fr: "Jetez-y la farine d’igname et tournez très vite 3 min en écrasant les grumeaux contre la paroi : elle brunit aussitôt."
    en: "Tip in the yam flour and stir it very fast for 3 min, crushing lumps against the side: it darkens at once."
  - fr: Arrosez de l’eau prélevée, couvrez 4 min, puis tournez encore jusqu’à ce que l’amala soit souple et luisant. Servez à la cuillère mouillée.
    en: Pour over the water you took out, cover for 4 min, then turn again until the amala is soft and shiny. Serve with a wet spoon.
