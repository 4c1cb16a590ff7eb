title: {fr: Tumbukiza, en: Tumbukiza}
summary:
  fr: Viande et légumes « plongés » dans la même marmite, sans friture, le pot-au-feu des bars de Nairobi.
  en: Meat and vegetables “dunked” in one pot with no frying, the boiled dinner of Nairobi’s bars.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
keeps: 3
art: {vessel: pot, plating: pool, sauce: clear tan, toppings: [meat, potato, leaves]}
ingredients:
  - 800 g goat | en morceaux | in pieces
  - 1.4 l water
  - 2 onion | en quartiers | quartered
  - 4 clove garlic
  - 800 g potato | pelées, entières | peeled, left whole
  - 2 tomato | en quartiers | quartered
  - 250 g spinach
  - 1 green_chilli optional
  - salt
steps:
  - fr: Mettez la viande de chèvre, les oignons et l’ail dans l’eau salée et laissez bouillir doucement 1 h 10.
    en: Put the goat, onions and garlic in the salted water and boil gently for 1 h 10.
  - fr: Plongez-y les pommes de terre, les tomates et le piment vert, et cuisez 30 min.
    en: Dunk in the potatoes, tomatoes and green chilli, and cook for 30 min.
  - fr: Quand tout est tendre, plongez les épinards entiers 3 min dans le bouillon et servez dans la marmite.
    en: When all is tender, push the whole spinach leaves under for 3 min and serve from the pot.
