title: {fr: Brik à l’œuf, en: Egg brik}
aliases: [brik au thon, brika, بريك, بريكة بالعظمة]
summary:
  fr: Feuille frite qui enferme thon, câpres et un jaune coulant, mangée avec les doigts chaque soir de ramadan.
  en: A fried pastry leaf enclosing tuna, capers and a runny yolk, eaten by hand every Ramadan evening.
type: starter
servings: 4
minutes: 40
frequency: everyday
occasions: [iftar]
keeps: 0
art: {vessel: plate, plating: pile, toppings: [triangle gold, lime yellow], finish: herbs}
ingredients:
  - 4 brick_pastry
  - 4 egg | très frais | very fresh
  - 1 tin tinned_tuna
  - 1 potato | en dés | diced
  - 0.5 onion | haché fin | finely chopped
  - 0.5 bunch parsley | haché | chopped
  - 1 tbsp capers optional
  - 1 lemon
  - 300 ml vegetable_oil for_frying
steps:
  - fr: Faites bouillir la pomme de terre 12 min et écrasez-la avec le thon, l’oignon, le persil et les câpres.
    en: Boil the potato for 12 min and mash it with the tuna, onion, parsley and capers.
  - fr: Dans une assiette creuse, repliez les bords d’une feuille de brick en carré. Faites un nid de farce et cassez-y un œuf.
    en: In a soup plate, fold in the edges of a brick pastry sheet to make a square. Make a nest of filling and crack an egg into it.
  - fr: Fermez en triangle et glissez aussitôt dans l’huile à 180 °C. Faites frire 3 min par fournée en arrosant et en retournant, davantage pour un jaune ferme.
    en: Close into a triangle and slide at once into the oil at 180 °C. Fry for 3 min per batch, basting and turning, longer for a firm yolk.
  - fr: Égouttez, faites les suivantes et servez avec le citron.
    en: Drain, make the others and serve with the lemon.
