title: {fr: Pap, en: Pap}
aliases: [stiff pap, mieliepap, papa, phaletshe, liphalishi]
summary:
  fr: Pâte ferme de maïs blanc, que l’on prend du bout des doigts avec la viande, les légumes ou la sauce.
  en: Stiff white maize porridge, picked up with the fingers along with meat, greens or gravy.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 2
art: {vessel: clay, plating: beside, base: mash white}
ingredients:
  - 360 g maize_flour | blanche (mielie meal) | white (mealie meal)
  - 1.1 l water
  - 0.5 tsp salt
steps:
  - fr: Faites bouillir l’eau avec le sel, fouettez-y la moitié de la farine de maïs et couvrez 5 min.
    en: Boil the water with the salt, whisk in half the maize flour and cover for 5 min.
  - fr: Incorporez l’autre moitié à la cuillère de bois, en écrasant bien les grumeaux.
    en: Work in the other half with a wooden spoon, pressing out the lumps.
  - fr: "Laissez le pap étuver 25 min à couvert sur le plus petit feu, en le retournant de temps à autre : il doit se décoller de la casserole."
    en: "Let the pap steam, covered, on the lowest heat for 25 min, turning it now and then: it should come away from the pan."
