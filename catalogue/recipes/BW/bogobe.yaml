title: {fr: Bogobe, en: Bogobe}
aliases: [bogobe jwa mabele, mabele]
summary:
  fr: La pâte de sorgho brune et un peu granuleuse qui porte le repas de midi.
  en: The brown, slightly grainy sorghum porridge that anchors the midday meal.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: beside, base: mash brown}
ingredients:
  - 360 g sorghum_flour | mabele, mouture grossière | mabele, coarsely milled
  - 1.2 l water
steps:
  - fr: Faites couler la farine de sorgho dans l’eau bouillante en roulant un fouet entre vos paumes, jusqu’à ce qu’il peine à tourner.
    en: Trickle the sorghum flour into the boiling water while spinning a whisk between your palms, until it struggles to turn.
  - fr: Passez à la cuillère de bois, couvrez et laissez 25 min à petit feu, en repliant le bogobe à trois ou quatre reprises.
    en: Change to a wooden spoon, cover and leave on a low flame for 25 min, folding the bogobe three or four times.
