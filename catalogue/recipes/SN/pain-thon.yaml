title: {fr: Pain thon, en: Spicy tuna baguette}
summary:
  fr: Thon écrasé à la tomate et au piment, tartiné dans la baguette, le sandwich de la récréation.
  en: Tuna mashed with tomato and chilli, spread in a baguette, the classic break-time sandwich.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
occasions: [iftar]
keeps: 0
goes_with: [sn-kinkeliba, sn-cafe-touba]
art: {vessel: board, plating: pile, toppings: [sandwich, chilli]}
ingredients:
  - 2 tin tinned_tuna | égoutté | drained
  - 1 tbsp vegetable_oil
  - 2 tbsp tomato_paste
  - 1 onion | haché très fin | very finely chopped
  - 2 tsp mustard
  - 0.5 tsp chilli_powder optional
  - 1 lime
  - 1 baguette
steps:
  - fr: Chauffez le concentré de tomate 2 min dans l’huile avec un trait d’eau pour lui ôter son acidité.
    en: Heat the tomato purée in the oil with a dash of water for 2 min to take off its edge.
  - fr: Hors du feu, écrasez-y le thon avec l’oignon, la moutarde, le piment et le jus du citron vert, jusqu’à obtenir une pâte.
    en: Off the heat, mash in the tuna with the onion, mustard, chilli and lime juice, to make a paste.
  - fr: Ouvrez la baguette sur toute sa longueur, tartinez-la jusqu’aux bords et partagez-la.
    en: Open the baguette along its length, spread it right to the edges and share it out.
