title: {fr: Pasti, en: Pasti}
summary:
  fr: Grand beignet plat à peine sucré, le petit-déjeuner bon marché des écoliers dans les maisons de thé.
  en: A large, flat, barely sweet fritter, the schoolchild’s cheap breakfast at the tea house.
type: snack
meals: [breakfast]
servings: 6
minutes: 100
frequency: sometimes
keeps: 0
goes_with: [et-shai]
art: {vessel: enamel, plating: pile, toppings: [patty caramel]}
ingredients:
  - 350 g wheat_flour
  - 1.5 tsp dried_yeast
  - 2 tbsp sugar
  - 0.5 tsp nigella
  - 250 ml water | tiède | lukewarm
  - 600 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Mélangez la farine, la levure, le sucre, la nigelle et le sel, puis incorporez l’eau en battant 5 min.
    en: Mix the flour, yeast, sugar, nigella and salt, then beat in the water for 5 min.
  - fr: Laissez cette pâte molle buller 1 h sous un linge.
    en: Leave this slack dough to bubble under a cloth for 1 h.
  - fr: Les mains mouillées, prenez-en des poignées et étirez-les à la taille d’une soucoupe.
    en: With wet hands, take fistfuls and stretch them to the size of a saucer.
  - fr: Glissez-les dans l’huile à 175 °C et faites-les dorer 2 min par face et par fournée. Égouttez debout.
    en: Slip them into the oil at 175 °C and brown for 2 min a side per batch. Drain upright.
