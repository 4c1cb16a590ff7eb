title: {fr: Banana assada com ginguba, en: Banana assada com ginguba}
aliases: [banana-pão assada]
summary:
  fr: Plantain rôti et cornet d’arachides, le casse-croûte que les vendeuses de rue préparent dès le matin.
  en: Roast plantain and a twist of peanuts, the bite that street sellers prepare from early morning.
type: snack
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
art: {vessel: basket, plating: pile, toppings: [whole_plantain caramel, peanut]}
ingredients:
  - 4 ripe_plantain
  - 100 g roasted_peanuts
steps:
  - fr: Posez les plantains dans leur peau sur des braises douces pendant 8 min.
    en: Set the plantains in their skins over gentle embers for 8 min.
  - fr: Pelez-les et remettez-les 10 min sur la grille, jusqu’à ce qu’ils soient zébrés de brun.
    en: Peel them and return to the grill for 10 min, until striped with brown.
  - fr: Réchauffez les arachides 2 min au bord du feu, fendez les plantains et glissez-les dedans.
    en: Warm the peanuts for 2 min at the edge of the fire, split the plantains and tuck them inside.
