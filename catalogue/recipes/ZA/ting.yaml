title: {fr: Ting, en: Ting}
aliases: [ting ya mabele]
summary:
  fr: Pap ferme de sorgho fermenté, franchement acide, des tables tswana et pedi.
  en: Stiff, frankly sour pap of fermented sorghum, from Tswana and Pedi tables.
type: side
servings: 4
minutes: 35
frequency: regional
keeps: 2
advance:
  hours: 48
  fr: Mouillez la farine de sorgho avec la moitié de l’eau, tiède, et laissez-la aigrir dans un récipient propre et couvert. Jetez-la si elle moisit.
  en: Wet the sorghum flour with half the water, lukewarm, and let it sour in a clean, covered tub. Discard it if it turns mouldy.
art: {vessel: enamel, plating: beside, base: ball brown}
ingredients:
  - 340 g sorghum_flour
  - 1.2 l water
steps:
  - fr: Faites bouillir l’autre moitié de l’eau et fouettez-y le sorgho fermenté, louche après louche.
    en: Boil the other half of the water and whisk in the soured sorghum, ladle by ladle.
  - fr: Couvrez et cuisez 30 min à feu doux en le retournant souvent, jusqu’à ce que le ting garde la forme de la cuillère.
    en: Cover and cook gently for 30 min, turning it often, until the ting keeps the shape of the spoon.
