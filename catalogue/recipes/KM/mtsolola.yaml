title: {fr: Mtsolola, en: Mtsolola}
aliases: [m’tsolola]
summary:
  fr: Pot-au-feu de bananes vertes, de manioc et de bœuf, un plat familial de tout l’archipel.
  en: A one-pot of green bananas, cassava and beef, a family dish throughout the archipelago.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
occasions: [iftar]
keeps: 2
goes_with: [km-poutou]
art: {vessel: pot, plating: pool, sauce: clear tan, toppings: [plantain cream, meat, cassava, tomato]}
ingredients:
  - 500 g beef | en petits morceaux | in small pieces
  - 5 green_banana
  - 400 g cassava
  - 3 tomato | concassées | chopped
  - 2 onion | émincés | sliced
  - 1 bird_chilli optional
  - 1 lime
  - 1.2 l water
  - salt
steps:
  - fr: Cuisez le bœuf 55 min dans l’eau salée, à couvert.
    en: Cook the beef in the salted water, covered, for 55 min.
  - fr: Pendant ce temps, pelez le manioc, retirez sa fibre centrale et coupez-le en morceaux, comme les bananes vertes épluchées.
    en: Meanwhile, peel the cassava, remove its woody core and cut it into chunks, along with the peeled green bananas.
  - fr: Ajoutez-les à la viande avec les tomates, les oignons et le piment. Laissez bouillir 40 min à découvert, jusqu’à ce que le manioc soit cuit à cœur et trouble le bouillon.
    en: Add them to the meat with the tomatoes, onions and chilli. Boil uncovered for 40 min, until the cassava is cooked through and clouds the broth.
  - fr: Pressez le citron vert dans la marmite et servez très chaud.
    en: Squeeze the lime into the pot and serve very hot.
