title: {fr: Fura da nono, en: Fura da nono}
aliases: [fura de nunu]
summary:
  fr: Boules de mil épicées écrasées dans le lait caillé, que les laitières peules servent à la calebasse.
  en: Spiced millet balls crushed into soured milk, served from a calabash by Fulani milkmaids.
type: snack
meals: [breakfast]
servings: 4
minutes: 55
frequency: regional
occasions: [iftar]
keeps: 1
same_as: ne-foura
art: {vessel: calabash, plating: pool, sauce: creamy white, toppings: [fritter beige]}
ingredients:
  - 200 g millet_flour
  - 1 tsp ground_ginger
  - 3 cloves | moulus | ground
  - 1 pinch chilli_powder optional
  - 800 ml soured_milk | bien frais | well chilled
  - 3 tbsp sugar
steps:
  - fr: Mêlez la farine de mil, le gingembre, le girofle et le piment. Ajoutez juste assez d’eau pour serrer des boules grosses comme le poing.
    en: Mix the millet flour, ginger, cloves and chilli powder. Add just enough water to press fist-sized balls.
  - fr: Pochez-les 25 min dans de l’eau bouillante, puis pilez-les chaudes jusqu’à ce qu’elles soient lisses.
    en: Poach them in boiling water for 25 min, then pound them while hot until smooth.
  - fr: Roulez de petites boules et laissez-les refroidir 15 min.
    en: Roll into small balls and let them cool for 15 min.
  - fr: Écrasez-les à la louche dans le lait caillé avec le sucre, en laissant quelques morceaux.
    en: Mash them into the soured milk and sugar with a ladle, leaving a few lumps.
