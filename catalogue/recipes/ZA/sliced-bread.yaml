title: {fr: Pain de mie, en: Sliced bread}
summary:
  fr: Le pain du commerce, posé sur la table pour saucer ou tremper.
  en: Shop bread, put on the table for mopping or dunking.
type: side
servings: 4
minutes: 5
frequency: everyday
keeps: 3
freezes: true
art: {vessel: board, plating: pile, toppings: [bread_slice]}
ingredients:
  - 12 slice sliced_bread | blanc ou bis | white or brown
steps:
  - fr: Si le pain de mie date de la veille, passez-le 2 min au grille-pain.
    en: If the bread is yesterday’s, give it 2 min in the toaster.
  - fr: Coupez les tranches en deux et empilez-les sur une assiette.
    en: Halve the slices and stack them on a plate.
