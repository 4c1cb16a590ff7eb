title: {fr: Tuwo de sorgho, en: Tuwo dawa}
aliases: [tuwon dawa, guinea corn swallow]
summary:
  fr: Pâte rousse de sorgho, nourriture des campagnes du Nord avec les sauces de feuilles.
  en: A russet guinea corn swallow, eaten with leaf soups in the northern countryside.
type: side
servings: 4
minutes: 25
frequency: regional
keeps: 1
art: {vessel: calabash, plating: beside, base: ball brown}
ingredients:
  - 360 g sorghum_flour | tamisée | sifted
  - 1.3 l water
steps:
  - fr: Faites une bouillie claire avec le quart de la farine de sorgho et l’eau, en partant à froid, et laissez-la bouillir 5 min.
    en: Make a thin gruel from a quarter of the sorghum flour and the water, starting cold, and let it boil for 5 min.
  - fr: Faites-y entrer le reste à grands coups de bâton, couvrez et attendez 12 min sur feu doux avant de mouler le tuwo à la calebasse.
    en: Drive in the rest with long strokes of a stick, cover and wait 12 min over low heat before moulding the tuwo with a scoop.
