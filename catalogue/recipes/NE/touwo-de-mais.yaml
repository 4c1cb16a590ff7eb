title: {fr: Touwo de maïs, en: Maize tuwo}
aliases: [tuwon masara, pâte de maïs]
summary:
  fr: La pâte blanche que les familles de Niamey servent avec la sauce de baobab ou de gombo.
  en: The white paste that Niamey families serve with baobab or okra sauce.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 360 g maize_flour | blanche | white
  - 1.4 l water
steps:
  - fr: Mouillez un quart de la farine de maïs avec un bol de l’eau. Faites bouillir le reste, réunissez les deux et laissez cuire 8 min en tournant.
    en: Wet a quarter of the maize flour with a bowlful of the water. Boil the rest, combine the two and cook for 8 min, stirring.
  - fr: Épaississez avec la farine restante en écrasant chaque grumeau, puis laissez étuver 15 min à couvert, sur la plus petite flamme.
    en: Thicken with the remaining flour, crushing every lump, then let it steam under a lid on the smallest flame for 15 min.
  - fr: Battez une dernière fois et moulez les parts dans une petite calebasse humide.
    en: Beat one last time and mould the portions in a small damp calabash.
