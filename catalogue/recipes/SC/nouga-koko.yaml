title: {fr: Nouga koko, en: Coconut nougat}
aliases: [nougat coco]
summary:
  fr: Coco râpé cuit dans un caramel à la muscade, la friandise des fêtes de paroisse.
  en: Grated coconut cooked in nutmeg caramel, the sweet of parish fairs.
type: dessert
servings: 8
minutes: 55
frequency: sometimes
keeps: 7
art: {vessel: leaf, plating: pile, toppings: [square caramel, coconut]}
ingredients:
  - 1 fresh_coconut
  - 220 g brown_sugar
  - 80 ml water
  - 1 tsp vanilla_extract
  - 2 pinch nutmeg
steps:
  - fr: Cassez la noix de coco, détachez la chair et râpez-la finement.
    en: Crack the coconut, prise out the flesh and grate it finely.
  - fr: Faites bouillir le sucre et l’eau 7 min, jusqu’à de grosses bulles lentes.
    en: Boil the sugar and water for 7 min, until the bubbles are large and slow.
  - fr: Ajoutez le coco et remuez 18 min à feu doux, jusqu’à ce qu’il soit brun et collant. Parfumez de vanille et de muscade.
    en: Add the coconut and stir over low heat for 18 min, until brown and sticky. Flavour with the vanilla and nutmeg.
  - fr: Tassez sur du papier cuisson et coupez en carrés avant complet refroidissement.
    en: Press out on baking paper and cut into squares before it is quite cold.
