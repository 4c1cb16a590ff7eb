title: {fr: Plantains verts bouillis, en: Boiled green plantains}
summary:
  fr: Du plantain non mûr, ferme et sans sucre, cuit à l’eau pour les sauces épaisses.
  en: Unripe plantain, firm and not at all sweet, boiled to go with thick sauces.
type: side
servings: 4
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: clay, plating: pile, toppings: [whole_plantain cream]}
ingredients:
  - 5 green_plantain
  - 1.5 l water
  - 1 tsp salt
steps:
  - fr: Incisez les plantains verts le long de leurs arêtes et soulevez la peau au couteau, sous un filet d’eau car la sève tache.
    en: Score the green plantains along their ridges and lever off the skin with a knife, under running water as the sap stains.
  - fr: "Coupez-les en deux et faites-les bouillir 30 min dans l’eau avec le sel. Laissez-les dans la marmite jusqu’au repas : ils durcissent à l’air."
    en: Halve them and boil for 30 min in the water with the salt. Keep them in the pot until the meal, since they harden in the air.
