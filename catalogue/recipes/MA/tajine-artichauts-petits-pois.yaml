title: {fr: Tajine aux artichauts et petits pois, en: Artichoke and pea tagine}
aliases: [tajine jelbana bel qoq, lham bel qoq, طاجين الجلبانة والقوق]
summary:
  fr: Le tajine de veau du printemps, quand petits pois et artichauts envahissent les souks.
  en: The veal tagine of spring, when peas and artichokes flood the souks.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
freezes: true
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Tajine aux artichauts et petits pois, en: Artichoke and pea tagine}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: clear gold, toppings: [peas, meat, potato khaki, lime yellow]}
ingredients:
  - 450 g veal | en morceaux | in pieces
  - 400 g peas
  - 4 artichoke
  - 1 onion | haché | chopped
  - 2 clove garlic | haché | chopped
  - 0.5 preserved_lemon
  - 0.5 lemon
  - 1.5 tsp ground_ginger
  - 1 pinch saffron
  - 3 tbsp olive_oil
  - 500 ml water
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Faites raidir le veau 8 min dans l’huile avec l’oignon, l’ail, le gingembre, le safran et du sel. Ajoutez l’eau, couvrez et laissez mijoter 55 min.
    en: Seal the veal in the oil for 8 min with the onion, garlic, ginger, saffron and salt. Add the water, cover and simmer for 55 min.
  - fr: Pendant ce temps, ôtez les feuilles et le foin des artichauts et gardez les fonds dans de l’eau additionnée du jus de citron.
    en: Meanwhile, strip the leaves and choke from the artichokes and keep the bottoms in water with the lemon juice.
  - fr: Ajoutez les petits pois, posez les fonds par-dessus et cuisez 25 min à couvert, jusqu’à ce qu’une lame y entre sans effort.
    en: Add the peas, set the artichoke bottoms on top and cook, covered, for 25 min until a knife slips in.
  - fr: Parsemez de lanières de citron confit et laissez la sauce épaissir 5 min.
    en: Scatter with strips of preserved lemon and let the sauce thicken for 5 min.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
