title: {fr: Roti, en: Roti}
summary:
  fr: Galettes souples au beurre, avec lesquelles Durban et Le Cap ramassent leurs currys.
  en: Soft, buttery flatbreads that Durban and Cape Town use to pick up their curries.
type: side
servings: 4
minutes: 40
frequency: regional
keeps: 2
freezes: true
art: {vessel: plate, plating: beside, base: chapati}
ingredients:
  - 300 g wheat_flour
  - 190 ml water | bouillante | boiling
  - 40 g butter | fondu | melted
  - 0.5 tsp salt
steps:
  - fr: Mélangez à la cuillère la farine, le sel, l’eau et la moitié du beurre. Dès que la chaleur le permet, pétrissez 5 min.
    en: Mix the flour, salt, water and half the butter with a spoon. As soon as it is cool enough, knead for 5 min.
  - fr: Comptez deux boules par personne et abaissez-les à la taille d’une assiette à dessert.
    en: Allow two balls a person and roll them to the size of a side plate.
  - fr: Passez chacune 2 min sur une poêle très chaude en la retournant trois fois, badigeonnez de beurre et empilez dans un torchon.
    en: Give each one 2 min on a very hot pan, turning it three times, brush with butter and stack in a tea towel.
