title: {fr: Poulet kdra, en: Chicken kdra}
aliases: [djaj kedra, kdra touimiya, دجاج قدرة]
summary:
  fr: Poulet de Fès dans un bouillon blond au smen, avec beaucoup d’oignons, des pois chiches et des amandes tendres.
  en: Fez chicken in a pale smen broth with lots of onions, chickpeas and soft-cooked almonds.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: regional
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Poulet kdra, en: Chicken kdra}, alternatives: [dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: onion yellow, toppings: [drumstick, chickpeas, almond], finish: herbs}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 5 onion | émincés fin | thinly sliced
  - 70 g almonds | mondées | blanched
  - 1 tin tinned_chickpeas | égouttés | drained
  - 1.5 tbsp smen
  - 2 pinch saffron
  - 1 tsp white_pepper
  - 1 cinnamon_stick
  - 0.5 bunch parsley | haché | chopped
  - 0.5 lemon
  - 800 ml water
  - 300 g round_bread for_starch
  - salt
steps:
  - fr: Faites frémir les amandes 30 min dans l’eau avec le smen, le safran, le poivre blanc, la cannelle et un quart des oignons.
    en: Simmer the almonds for 30 min in the water with the smen, saffron, white pepper, cinnamon and a quarter of the onions.
  - fr: Plongez-y le poulet sans le dorer, salez et cuisez 25 min à couvert.
    en: Lower in the chicken without browning it, season and cook, covered, for 25 min.
  - fr: Ajoutez le reste des oignons, les pois chiches et le persil. Poursuivez 30 min, jusqu’à ce que les oignons soient fondus et le jus du poulet clair.
    en: Add the remaining onions, the chickpeas and parsley. Continue for 30 min, until the onions have melted and the chicken juices run clear.
  - fr: Relevez d’un trait de citron. Servez en plat creux.
    en: Sharpen with a squeeze of lemon. Serve in a deep dish.
  - fr: Trempez le pain dans le bouillon.
    en: Dip the bread in the broth.
    for_starch: true
