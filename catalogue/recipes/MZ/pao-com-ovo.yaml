title: {fr: Pão com ovo, en: Pão com ovo}
aliases: [sandes de ovo]
summary:
  fr: Un œuf frit à l’oignon dans un petit pain frais, le matabicho avalé avant de prendre le chapa.
  en: An egg fried with onion in a fresh roll, the matabicho eaten before catching the minibus.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: board, plating: pile, toppings: [sandwich, tomato]}
ingredients:
  - 2 tbsp vegetable_oil
  - 1 onion | en fins anneaux | in thin rings
  - 4 egg
  - 4 bread_roll
  - 1 tomato | en rondelles | sliced
  - salt
steps:
  - fr: Faites revenir l’oignon 3 min dans l’huile et partagez-le en petits tas dans la poêle.
    en: Fry the onion in the oil for 3 min and push it into little heaps in the pan.
  - fr: Cassez un œuf sur chacun, crevez le jaune, salez et cuisez 2 min par face.
    en: Crack an egg over each, break the yolk, add salt and cook for 2 min a side.
  - fr: Glissez-les dans les petits pains ouverts, avec la tomate.
    en: Slip them into the opened bread rolls, with the tomato.
