title: {fr: Omelette spaghetti, en: Spaghetti omelette}
aliases: [spaghetti-œufs, pain omelette spaghetti]
summary:
  fr: Des spaghettis pris dans une omelette et glissés dans du pain, la grande spécialité des cafétérias de rue.
  en: Spaghetti set in an omelette and tucked into bread, the top order at street cafeterias.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: crown, base: omelette gold, toppings: [bread_slice, tomato, onion]}
ingredients:
  - 120 g spaghetti
  - 6 egg
  - 2 tomato
  - 1 onion
  - 0.5 scotch_bonnet optional
  - 2 tbsp vegetable_oil
  - 1 baguette
  - salt
steps:
  - fr: Brisez les spaghettis, faites-les cuire 9 min et passez-les sous l’eau froide.
    en: Break up the spaghetti, boil for 9 min and cool under the tap.
  - fr: Fouettez les œufs avec du sel, les tomates, l’oignon et le piment coupés très fin, puis ajoutez les pâtes.
    en: Whisk the eggs with salt and the very finely cut tomatoes, onion and Scotch bonnet, then add the pasta.
  - fr: Pour chaque convive, chauffez un peu d’huile dans une petite poêle, étalez une part du mélange et cuisez 2 min par face à feu moyen, jusqu’à ce que le centre soit pris et que les bords croustillent.
    en: For each person, heat a little oil in a small pan, spread out a share of the mixture and cook for 2 min a side over medium heat, until the centre is set and the edges are crisp.
  - fr: Pliez chaque omelette dans un morceau de baguette fendu.
    en: Fold each omelette into a split length of baguette.
