title: {fr: Tute ne mbalala, en: Tute ne mbalala}
aliases: [manioc grillé aux arachides]
summary:
  fr: Manioc grillé et arachides, mâchés ensemble au bord des routes du Nord.
  en: Roasted cassava and peanuts, chewed together along the roads of the north.
type: snack
meals: [breakfast]
servings: 4
minutes: 50
frequency: sometimes
keeps: 0
art: {vessel: leaf, plating: pile, toppings: [cassava, peanut]}
ingredients:
  - 700 g cassava
  - 90 g roasted_peanuts
  - salt
steps:
  - fr: Pelez le manioc, fendez-le en long, ôtez la fibre centrale et faites-le bouillir 25 min dans beaucoup d’eau salée, jusqu’à ce qu’il soit tendre à cœur.
    en: Peel the cassava, split it lengthways, remove the core and boil in plenty of salted water for 25 min, until tender right through.
  - fr: Égouttez-le et posez-le sur la braise 12 min, jusqu’à ce qu’une croûte tachée de noir se forme.
    en: Drain it and lay over embers for 12 min, until a black-flecked crust forms.
  - fr: Servez chaud, avec quelques arachides grillées à chaque bouchée.
    en: Serve hot, with a few roasted peanuts to every bite.
