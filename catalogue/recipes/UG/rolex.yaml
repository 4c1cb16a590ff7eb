title: {fr: Rolex, en: Rolex}
summary:
  fr: Omelette au chou roulée dans un chapati, le repas de rue de Kampala à toute heure.
  en: A cabbage omelette rolled in a chapati, Kampala’s street meal at any hour.
type: breakfast
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
goes_with: [ke-chai]
art: {vessel: board, plating: pile, toppings: [roll gold, tomato, cabbage]}
ingredients:
  - 8 egg
  - 150 g cabbage | émincé très fin | very finely shredded
  - 1 red_onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 4 chapati
  - 2 tomato
  - 0.5 tsp salt
steps:
  - fr: Pour chaque rouleau, battez dans une tasse sa part d’œufs, de chou, d’oignon et de sel.
    en: For each roll, beat its share of the eggs, cabbage, onion and salt in a mug.
  - fr: Étalez dans un peu d’huile chaude, à la taille d’un chapati, et retournez au bout de 2 min.
    en: Spread in a little hot oil to the size of a chapati, and turn after 2 min.
  - fr: Posez le chapati dessus 1 min pour le chauffer, puis renversez le tout sur une planche.
    en: Lay the chapati on top for 1 min to warm, then invert both onto a board.
  - fr: Alignez de fines tranches de tomate crue et roulez bien serré.
    en: Line up thin slices of raw tomato and roll up tight.
