title: {fr: Tajine de chevreau à l’huile d’argan, en: Goat tagine with argan oil}
aliases: [tajine el maazi, طاجين المعزي]
summary:
  fr: Chevreau du Souss cuit avec oignons et raisins secs, arrosé d’huile d’argan pour honorer un hôte.
  en: Souss kid cooked with onions and raisins, finished with argan oil to honour a guest.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 150
frequency: regional
keeps: 3
freezes: true
goes_with: [ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Tajine de chevreau à l’huile d’argan, en: Goat tagine with argan oil}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion brown gold, toppings: [meat, raisin, almond]}
ingredients:
  - 900 g goat | en morceaux | in pieces
  - 4 red_onion | émincés | sliced
  - 1 tomato | en rondelles | sliced
  - 60 g raisins
  - 40 g almonds optional | mondées | blanched
  - 1.5 tsp ground_ginger
  - 2 pinch saffron
  - 1 tbsp olive_oil
  - 2 tbsp argan_oil | alimentaire | culinary
  - 250 ml water
  - 400 g round_bread for_starch
  - salt
steps:
  - fr: Faites infuser le safran dans l’eau chaude. Dans le tajine, laissez la viande de chèvre rissoler doucement 15 min dans l’huile d’olive avec le gingembre et du sel.
    en: Steep the saffron in the hot water. In the tagine, let the goat sizzle gently in the olive oil for 15 min with the ginger and salt.
  - fr: Ajoutez la moitié des oignons et l’eau safranée, couvrez et cuisez 1 h 10 à petit feu.
    en: Add half the onions and the saffron water, cover and cook on a low flame for 1 h 10.
  - fr: Entassez dessus le reste des oignons, les raisins secs, les amandes et la tomate. Poursuivez 50 min à couvert, jusqu’à ce que tout soit confit.
    en: Pile on the remaining onions, the raisins, almonds and tomato. Cover and cook for 50 min more, until everything is soft and sticky.
  - fr: Hors du feu, arrosez d’huile d’argan, qui ne doit pas cuire.
    en: Off the heat, drizzle with the argan oil, which must not cook.
  - fr: Mangez avec le pain.
    en: Eat with the bread.
    for_starch: true
