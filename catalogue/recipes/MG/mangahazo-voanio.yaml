title: {fr: Manioc sucré au coco, en: Sweet cassava in coconut}
aliases: [mangahazo sy voanio]
summary:
  fr: Manioc fondant dans un lait de coco vanillé, qui remplace le riz du matin sur les côtes.
  en: Cassava melting in vanilla coconut milk, which replaces the morning rice on the coasts.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 55
frequency: regional
keeps: 2
art: {vessel: clay, plating: pool, base: tubers cream, sauce: creamy white, toppings: [coconut]}
ingredients:
  - 750 g cassava
  - 200 ml coconut_milk
  - 3 tbsp sugar
  - 0.5 vanilla_pod
steps:
  - fr: Pelez le manioc en ôtant aussi la sous-peau rose, fendez-le et retirez la fibre du cœur.
    en: Peel the cassava, taking the pink underskin too, split it and remove the woody core.
  - fr: Faites-le bouillir 28 min à découvert, jusqu’à ce qu’il s’ouvre, et jetez l’eau.
    en: Boil it uncovered for 28 min, until it splits open, and throw the water away.
  - fr: Ajoutez le lait de coco, le sucre et la vanille fendue et laissez napper 12 min à feu doux.
    en: Add the coconut milk, sugar and split vanilla pod and let it coat the pieces over low heat for 12 min.
