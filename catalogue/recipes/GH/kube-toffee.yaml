title: {fr: Kube toffee, en: Kube toffee}
aliases: [coconut toffee]
summary:
  fr: Caramels bruns faits de lait de coco réduit, roulés en bâtonnets pour les enfants.
  en: Brown toffees made from reduced coconut milk, rolled into sticks for children.
type: dessert
servings: 10
minutes: 55
frequency: sometimes
keeps: 7
art: {vessel: board, plating: pile, toppings: [roll brown, coconut]}
ingredients:
  - 1 tin coconut_milk
  - 200 g sugar
  - 0.5 lime
steps:
  - fr: Faites bouillir le lait de coco, le sucre et un trait de citron vert 30 min à feu moyen, en remuant, jusqu’à ce que le gras se sépare d’un caramel brun.
    en: Boil the coconut milk, sugar and a dash of lime over medium heat for 30 min, stirring, until the fat separates from a brown toffee.
  - fr: Égouttez le gras, étalez le caramel sur 1 cm d’épaisseur sur du papier cuisson et laissez-le tiédir 10 min sans le toucher.
    en: Pour off the fat, spread the toffee 1 cm thick on baking paper and let it cool for 10 min without touching it.
  - fr: Repliez-le à la spatule et attendez que le cœur ne brûle plus. Roulez-le en cordons tant qu’il est souple et coupez-les aux ciseaux.
    en: Fold it with a spatula and wait until the centre is cool enough to handle. Roll into cords while pliable and snip with scissors.
