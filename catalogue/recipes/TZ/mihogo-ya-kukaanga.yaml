title: {fr: Mihogo ya kukaanga, en: Mihogo ya kukaanga}
aliases: [manioc frit, fried cassava]
summary:
  fr: Gros bâtons de manioc frits, le petit-déjeuner des écoliers et l’en-cas de Coco Beach.
  en: Thick sticks of fried cassava, the schoolchild’s breakfast and the snack of Coco Beach.
type: snack
meals: [breakfast]
servings: 4
minutes: 55
frequency: everyday
keeps: 0
goes_with: [tz-chai-ya-mchaichai]
art: {vessel: enamel, plating: pile, sauce: chunky red, toppings: [cassava gold, lime]}
ingredients:
  - 800 g cassava
  - 600 ml vegetable_oil for_frying
  - 2 tomato
  - 1 bird_chilli optional
  - 1 lime
  - salt
steps:
  - fr: Pelez le manioc, taillez-le en gros bâtons sans le cœur ligneux et faites-le bouillir 25 min à l’eau salée, jusqu’à ce qu’il soit tendre à cœur. Jetez l’eau et laissez-le sécher dans la passoire.
    en: Peel the cassava, cut into thick sticks without the woody core and boil in salted water for 25 min, until tender right through. Discard the water and let it dry in the colander.
  - fr: Faites-le frire 6 min par fournée dans l’huile à 180 °C, jusqu’à ce qu’il se fendille et dore.
    en: Fry in the oil at 180 °C for 6 min per batch, until cracked and golden.
  - fr: Écrasez les tomates avec le piment oiseau, le jus du citron vert et du sel, pour y tremper les bâtons.
    en: Crush the tomatoes with the bird’s eye chilli, lime juice and salt, for dipping the sticks.
