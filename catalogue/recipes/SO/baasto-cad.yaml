title: {fr: Spaghettis nature, en: Plain spaghetti}
aliases: [baasto cad]
summary:
  fr: Les pâtes du déjeuner somalien, simplement huilées, qui remplacent le riz sous une sauce ou une viande.
  en: The pasta of a Somali lunch, simply oiled, which takes the place of rice under a sauce or meat.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 2
art: {vessel: clay, plating: pool, base: noodles}
ingredients:
  - 360 g spaghetti
  - 3 l water
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: "Faites ployer les spaghettis dans l’eau bouillante salée et cuisez-les 11 min : en Somalie, on les aime bien tendres."
    en: "Bend the spaghetti into the boiling salted water and cook for 11 min: in Somalia it is liked quite soft."
  - fr: Égouttez et tournez avec l’huile pour que les brins ne collent pas.
    en: Drain and toss with the oil so that the strands do not stick.
