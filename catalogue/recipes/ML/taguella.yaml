title: {fr: Taguella au beurre, en: Taguella with butter and milk}
aliases: [tagella, galette touarègue]
summary:
  fr: La galette sans levain des Touaregs de l’Adrar des Ifoghas, émiettée au beurre et au lait caillé à l’étape du soir.
  en: The unleavened loaf of the Adrar des Ifoghas Tuareg, crumbled with butter and soured milk at the evening halt.
type: main
meals: [breakfast, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 0
art: {vessel: calabash, plating: beside, base: loaf tan, sauce: creamy white, toppings: [butter, date]}
ingredients:
  - 340 g wholemeal_flour
  - 220 ml water
  - 3 tbsp ghee
  - 400 ml soured_milk
  - 8 dates optional
  - 0.75 tsp salt
steps:
  - fr: Pétrissez la farine complète, l’eau et du sel 12 min, puis aplatissez en un disque épais d’un doigt.
    en: Knead the wholemeal flour, water and salt for 12 min, then flatten into a disc one finger thick.
  - fr: À défaut de sable brûlant, cuisez-le dans une poêle en fonte couverte, à feu doux, 15 min par face. Il doit sonner creux.
    en: For want of hot sand, cook it in a covered cast-iron pan on low heat, 15 min a side. It should sound hollow.
  - fr: Émiettez la galette encore chaude dans un plat et arrosez de ghee fondu.
    en: Crumble the loaf into a dish while hot and pour on the melted ghee.
  - fr: Mouillez de lait caillé et mangez à la cuillère, avec les dattes.
    en: Moisten with the soured milk and eat with a spoon, along with the dates.
