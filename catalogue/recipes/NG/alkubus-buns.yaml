title: {fr: Alkubus nature, en: Plain alkubus}
summary:
  fr: Petits pains spongieux cuits à la vapeur, qui remplacent le tuwo auprès des sauces du Nord.
  en: Spongy little steamed breads that take the place of tuwo beside northern soups.
type: side
servings: 4
minutes: 100
frequency: regional
keeps: 2
freezes: true
art: {vessel: plate, plating: pile, toppings: [bun beige]}
ingredients:
  - 340 g wholemeal_flour
  - 1.5 tsp dried_yeast
  - 0.75 tsp salt
  - 320 ml water | tiède | lukewarm
  - 1 tbsp vegetable_oil
steps:
  - fr: Dissolvez la levure dans l’eau, battez-y la farine complète et le sel, et laissez doubler 1 h sous un linge.
    en: Dissolve the yeast in the water, beat in the wholemeal flour and salt, and leave under a cloth for 1 h to double.
  - fr: Enduisez des tasses avec l’huile et garnissez-les de pâte à mi-hauteur.
    en: Coat some cups with the oil and spoon in dough to come halfway up.
  - fr: Cuisez 25 min dans un panier vapeur fermé ; une pique doit ressortir sèche.
    en: Cook in a closed steamer for 25 min; a skewer should come out dry.
