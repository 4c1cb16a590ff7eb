title: {fr: Soupe de chèvre aux pommes de terre, en: Goat and potato soup}
aliases: [shorba de chèvre]
summary:
  fr: Chèvre bouillie simplement avec oignons et pommes de terre, pour Noël et les retrouvailles.
  en: Goat simply boiled with onions and potatoes, for Christmas and reunions.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 125
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 3
starch: {side: et-dabo, dish: {fr: Soupe de chèvre aux pommes de terre, en: Goat and potato soup}, alternatives: [sd-kisra, ss-asida]}
art: {vessel: pot, plating: pool, sauce: clear tan, toppings: [meat, potato, chilli green]}
ingredients:
  - 900 g goat | en morceaux | in pieces
  - 2 onion | émincés | sliced
  - 3 clove garlic | écrasées | crushed
  - 2 tomato | en quartiers | quartered
  - 4 potato | coupées en deux | halved
  - 1 green_chilli optional
  - 1.6 l water
  - 3 bread_roll for_starch
  - salt
steps:
  - fr: Faites suer la viande de chèvre salée et les oignons 12 min dans une marmite couverte, jusqu’à ce que leur jus soit évaporé.
    en: Heat the salted goat and the onions in a covered pot for 12 min, until their juices have dried up.
  - fr: Versez l’eau, écumez et laissez bouillir doucement 1 h 20.
    en: Pour in the water, skim and boil gently for 1 h 20.
  - fr: Ajoutez l’ail, les tomates, les pommes de terre et le piment entier, et cuisez encore 25 min.
    en: Add the garlic, tomatoes, potatoes and whole chilli and cook for 25 min more.
  - fr: Servez quand la viande se décolle de l’os.
    en: Serve when the meat comes away from the bone.
  - fr: Servez avec les petits pains.
    en: Serve with the bread rolls.
    for_starch: true
