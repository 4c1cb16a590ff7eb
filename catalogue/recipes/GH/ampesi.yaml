title: {fr: Ampesi, en: Ampesi}
aliases: [boiled yam and plantain]
summary:
  fr: Igname et plantain vert bouillis dans la même marmite, à tremper dans un ragoût ou un abomu.
  en: Yam and green plantain boiled in one pot, for dipping into a stew or an abomu.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: tubers, toppings: [whole_plantain]}
ingredients:
  - 700 g yam
  - 2 green_plantain
  - 1.3 l water
  - 1 tsp salt
steps:
  - fr: Pelez les plantains et coupez-les en deux. Épluchez l’igname et taillez-la en demi-lunes épaisses.
    en: Peel and halve the plantains. Peel the yam and cut it into thick half-moons.
  - fr: Faites bouillir les plantains 5 min dans l’eau avec le sel, ajoutez l’igname et poursuivez 20 min.
    en: Boil the plantains in the water with the salt for 5 min, add the yam and carry on for 20 min.
  - fr: Videz l’eau et gardez couvert jusqu’au repas, car le plantain durcit en refroidissant.
    en: Pour off the water and keep covered until you eat, as plantain hardens when it cools.
