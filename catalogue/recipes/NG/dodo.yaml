title: {fr: Dodo, en: Dodo}
aliases: [fried plantain]
summary:
  fr: Biseaux de plantain mûr frits, posés à côté du jollof, des haricots ou des œufs.
  en: Slanted slices of fried ripe plantain, set beside jollof, beans or eggs.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pile, toppings: [plantain]}
ingredients:
  - 4 ripe_plantain | jaunes, tachés de noir | yellow with black patches
  - 1 pinch salt
  - 400 ml vegetable_oil for_frying
steps:
  - fr: Fendez la peau des plantains, ôtez-la et taillez la chair en biais, sur 1 cm. Poudrez du sel.
    en: Slit and remove the skin of the plantains and cut the flesh on the slant, 1 cm thick. Dust with the salt.
  - fr: Faites frire dans l’huile à feu moyen, en une couche, 3 min par face et par fournée, jusqu’à ce que les bords caramélisent. Égouttez dans une passoire.
    en: Fry in one layer in the oil over medium heat, 3 min a side per batch, until the edges caramelise. Drain in a sieve.
