title: {fr: Touwo de sorgho, en: Sorghum tuwo}
aliases: [tuwon dawa, pâte de sorgho]
summary:
  fr: La pâte brune du sud du Niger, où le sorgho pousse à côté du mil.
  en: The brown paste of southern Niger, where sorghum grows beside millet.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
same_as: bf-to-de-sorgho
art: {vessel: calabash, plating: beside, base: ball brown}
ingredients:
  - 350 g sorghum_flour
  - 1.3 l water
steps:
  - fr: Hors du feu, fouettez la moitié de la farine de sorgho dans l’eau, puis amenez à ébullition sans lâcher le fouet.
    en: Off the heat, whisk half the sorghum flour into the water, then bring to the boil, whisking throughout.
  - fr: Passez au bâton pour incorporer l’autre moitié. Cuisez 18 min à feu doux en retournant souvent la masse, et servez-la par grosses cuillerées.
    en: Change to a wooden stick to work in the other half. Cook on low heat for 18 min, turning the mass often, and serve it in large spoonfuls.
