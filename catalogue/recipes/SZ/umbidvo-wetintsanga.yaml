title: {fr: Umbidvo wetintsanga, en: Umbidvo wetintsanga}
summary:
  fr: Jeunes feuilles de courge aux arachides pilées, avec la pâte de maïs de tous les jours.
  en: Pumpkin tops with pounded peanuts, served with the everyday maize porridge.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
same_as: mw-nkhwani-wotendera
starch: {side: za-stywe-pap, dish: {fr: Umbidvo wetintsanga, en: Umbidvo wetintsanga}, alternatives: [bw-bogobe]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy green, toppings: [peanut]}
ingredients:
  - 500 g pumpkin_leaves | effilées | strings removed
  - 110 g peanut_flour
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Coupez les feuilles de courge en lanières et faites-les bouillir 8 min dans un doigt d’eau salée.
    en: Cut the pumpkin leaves into strips and boil them in a finger’s depth of salted water for 8 min.
  - fr: Pendant ce temps, battez la farine de maïs dans deux fois son volume d’eau bouillante et laissez ce liphalishi cuire 22 min sous un couvercle.
    en: Meanwhile, beat the maize flour into twice its volume of boiling water and let this liphalishi cook under a lid for 22 min.
    for_starch: true
  - fr: Étalez la poudre d’arachide sur les feuilles sans mélanger et laissez cuire à couvert 8 min à feu doux.
    en: Spread the ground peanuts over the leaves without mixing and cook, covered, for 8 min over low heat.
  - fr: Remuez alors pour que l’arachide boive le jus.
    en: Now stir so that the peanuts take up the liquid.
