title: {fr: Coupé-coupé, en: Coupé-coupé}
aliases: [coupés-coupés]
summary:
  fr: Bœuf rôti lentement au feu de bois, tranché à la demande dans du pain, le casse-croûte matinal de Libreville.
  en: Beef slow-roasted over wood and sliced to order into bread, Libreville’s morning bite.
type: main
meals: [breakfast, lunch, dinner]
servings: 6
minutes: 190
frequency: sometimes
keeps: 2
art: {vessel: board, plating: pile, toppings: [sandwich, meat brown, onion]}
ingredients:
  - 900 g beef | poitrine ou paleron, d’une pièce | brisket or chuck, in one piece
  - 4 clove garlic
  - 1 stock_cube
  - 2 tbsp vegetable_oil
  - 2 onion
  - 2 tbsp mustard
  - 1 tsp chilli_powder optional
  - 2 baguette
steps:
  - fr: Frottez le bœuf avec l’ail pilé, le cube écrasé et l’huile.
    en: Rub the beef with the pounded garlic, crushed stock cube and oil.
  - fr: Rôtissez-le 1 h 30 dans un barbecue fermé, à côté des braises, ou au four préchauffé à 160 °C.
    en: Roast it for 1 h 30 in a closed barbecue, beside the coals, or in a preheated oven at 160 °C.
  - fr: Emballez-le d’aluminium avec les oignons émincés et poursuivez 1 h 20, jusqu’à ce qu’il cède sous la lame.
    en: Wrap it in foil with the sliced onions and continue for 1 h 20, until it yields to a blade.
  - fr: Coupez-le menu et tassez-le avec les oignons dans les baguettes tartinées de moutarde. Poudrez de piment.
    en: Chop it small and pack it with the onions into the baguettes, spread with mustard. Dust with the chilli.
