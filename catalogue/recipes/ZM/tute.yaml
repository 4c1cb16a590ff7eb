title: {fr: Tute ne mbalala, en: Tute ne mbalala}
aliases: [manioc grillé aux arachides]
summary:
  fr: Manioc grillé et arachides, mâchés ensemble au bord des routes du Nord.
  en: Roasted cassava and peanuts, chewed together along the roads of the north.
type: snack
meals: [breakfast]
servings: 4
minutes: 45
art: {vessel: leaf, plating: pile, toppings: [cassava, peanut]}
ingredients:
  - 700 g cassava
  - 90 g roasted_peanuts
  - salt
steps:
  - fr: Écorcez le manioc, ouvrez-le en long, ôtez la mèche et faites-le bouillir 22 min dans beaucoup d’eau salée.
    en: Peel the cassava, open it lengthways, remove the core and boil in plenty of salted water for 22 min.
  - fr: Égouttez-le et posez-le sur la braise 12 min, jusqu’à ce qu’une croûte tachée de noir se forme.
    en: Drain it and lay over embers for 12 min, until a black-flecked crust forms.
  - fr: Servez chaud, avec quelques arachides grillées à chaque bouchée.
    en: Serve hot, with a few roasted peanuts to every bite.
