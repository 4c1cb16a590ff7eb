title: {fr: Michopo, en: Michopo}
summary:
  fr: Bouchées de chèvre grillées devant les bars, piquées au cure-dent avec de l’oignon et du piment.
  en: Bites of goat grilled outside bars, speared on a toothpick with onion and chilli.
type: snack
servings: 6
minutes: 45
frequency: sometimes
keeps: 1
art: {vessel: board, plating: pile, toppings: [meat, onion, chilli], finish: spice}
ingredients:
  - 900 g goat | en tranches | in slices
  - 1 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 1 tbsp vinegar
  - 1 tsp chilli_powder optional
  - salt
steps:
  - fr: Enduisez la viande de chèvre d’huile et de sel, et grillez-la 25 min sur le charbon, en la retournant souvent.
    en: Coat the goat in the oil and salt, and grill over charcoal for 25 min, turning often.
  - fr: Hachez-la en bouchées, enfermez-la dans du papier d’aluminium avec les oignons et le vinaigre, et remettez 12 min sur la grille.
    en: Chop into bites, seal in foil with the onions and vinegar, and return to the grill for 12 min.
  - fr: Ouvrez le paquet et servez avec le piment en poudre en petit tas.
    en: Open the parcel and serve with the chilli powder in a little heap.
