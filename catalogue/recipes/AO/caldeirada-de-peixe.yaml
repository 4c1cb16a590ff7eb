title: {fr: Caldeirada de peixe, en: Caldeirada de peixe}
aliases: [ragoût de poisson angolais, Angolan fish stew]
summary:
  fr: Le poisson du jour cuit sur un lit de pommes de terre, de patates douces et de tomates, sans jamais remuer.
  en: The day’s fish cooked on a bed of potatoes, sweet potatoes and tomatoes, and never stirred.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
art: {vessel: pot, plating: pool, sauce: chunky orange, toppings: [fish_steak, potato, pepper]}
ingredients:
  - 900 g sea_bream | en tronçons | in thick pieces
  - 600 g potato | en rondelles | sliced
  - 2 sweet_potato | en rondelles | sliced
  - 2 onion | en rondelles | in rings
  - 4 tomato | en tranches | sliced
  - 1 green_pepper | en lanières | in strips
  - 4 clove garlic | écrasé | crushed
  - 1 lemon
  - 1 bay_leaf
  - 4 tbsp vegetable_oil
  - 300 ml water
  - salt
steps:
  - fr: Assaisonnez la dorade d’ail, de sel et du jus du citron, et gardez-la au frais.
    en: Season the sea bream with the garlic, salt and lemon juice, and keep it in the fridge.
  - fr: Tapissez une marmite des oignons, puis des pommes de terre, des patates douces, du poivron et des tomates. Ajoutez le laurier, l’huile, l’eau et du sel, et cuisez 20 min à couvert.
    en: Line a pot with the onions, then the potatoes, sweet potatoes, green pepper and tomatoes. Add the bay leaf, oil, water and salt, and cook for 20 min with the lid on.
  - fr: Couchez le poisson et son jus au sommet, refermez et laissez-le 14 min, jusqu’à ce qu’il s’effeuille.
    en: Lay the fish and its juices on top, close again and leave for 14 min, until it flakes.
