title: {fr: Calulu de carne seca, en: Calulu de carne seca}
aliases: [calulu de viande séchée]
summary:
  fr: Le calulu de l’intérieur du pays, où la viande séchée remplace le poisson sous les gombos et les feuilles.
  en: The inland calulu, in which dried meat takes the place of fish under the okra and leaves.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
festive: true
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ao-funge, dish: {fr: Calulu de carne seca, en: Calulu de carne seca}, alternatives: [ao-pirao]}
advance:
  hours: 10
  fr: Laissez tremper le bœuf séché une nuit au réfrigérateur, dans beaucoup d’eau.
  en: Leave the dried beef to soak overnight in the fridge, in plenty of water.
art: {vessel: clay, plating: beside, base: mash grey, sauce: leafy dark_green orange, toppings: [meat, okra]}
ingredients:
  - 280 g dried_beef
  - 400 g amaranth_leaves | jimboa | jimboa
  - 200 g okra | fendus | split
  - 1 aubergine | en cubes | cubed
  - 3 tomato | concassées | chopped
  - 2 onion | émincés | sliced
  - 3 clove garlic | écrasé | crushed
  - 5 tbsp palm_oil
  - 300 g cassava_flour for_starch
  - salt
steps:
  - fr: Coupez le bœuf dessalé en morceaux et faites-le bouillir 50 min dans de l’eau fraîche. Gardez un bol de ce bouillon.
    en: Cut the soaked beef into pieces and boil it in fresh water for 50 min. Keep a bowl of this broth.
  - fr: Faites-le revenir 6 min dans l’huile de palme avec les oignons et l’ail.
    en: Fry it in the palm oil for 6 min with the onions and garlic.
  - fr: Empilez dessus les tomates, l’aubergine, les gombos et l’amarante. Mouillez du bouillon gardé, couvrez et laissez fondre 35 min.
    en: Stack the tomatoes, aubergine, okra and amaranth on top. Add the reserved broth, cover and let it all melt for 35 min.
  - fr: Pendant ce temps, montez le funge en battant la farine de manioc 10 min dans le double de son volume d’eau bouillante.
    en: Meanwhile, make the funge by beating the cassava flour for 10 min in double its volume of boiling water.
    for_starch: true
  - fr: Remuez le calulu une seule fois et goûtez-le avant d’ajouter du sel.
    en: Stir the calulu just once and taste it before adding salt.
