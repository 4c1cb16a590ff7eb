title: {fr: Khobz, en: Khobz}
aliases: [khobz dyal dar, pain marocain, kesra marocaine, خبز الدار]
summary:
  fr: Le pain rond et plat de chaque repas, à la croûte assez ferme pour servir de couvert.
  en: The round, flat loaf of every meal, with a crust firm enough to serve as cutlery.
type: side
servings: 6
minutes: 115
frequency: everyday
keeps: 2
freezes: true
art: {vessel: basket, plating: beside, base: loaf, toppings: []}
ingredients:
  - 350 g wheat_flour
  - 150 g wholemeal_flour
  - 2 tbsp coarse_semolina
  - 2 tsp dried_yeast
  - 1.5 tsp salt
  - 340 ml water | tiède | warm
steps:
  - fr: Mélangez la farine blanche, la farine complète, la levure et le sel. Ajoutez l’eau peu à peu et pétrissez 12 min avec les poings.
    en: Mix the white flour, wholemeal flour, yeast and salt. Add the water gradually and knead with your fists for 12 min.
  - fr: Formez des boules de la taille d’un pamplemousse, roulez-les dans la semoule et laissez-les 10 min.
    en: Shape grapefruit-sized balls, roll them in the semolina and leave for 10 min.
  - fr: "Aplatissez-les en disques épais d’un doigt et faites lever 1 h sous un linge : l’empreinte du doigt doit remonter lentement."
    en: Flatten into finger-thick discs and prove under a cloth for 1 h; a fingerprint should spring back slowly.
  - fr: Piquez-les et cuisez 20 min au four préchauffé à 230 °C, jusqu’à ce qu’ils sonnent creux.
    en: Prick them and bake in a preheated oven at 230 °C for 20 min, until they sound hollow.
