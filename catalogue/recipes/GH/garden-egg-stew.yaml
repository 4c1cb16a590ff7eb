title: {fr: Ragoût d’aubergines africaines, en: Garden egg stew}
aliases: [nyaadewa froye]
summary:
  fr: Aubergines blanches écrasées dans une friture de tomate au maquereau fumé, servies en semaine avec du plantain vert.
  en: White garden eggs mashed into fried tomato with smoked mackerel, served on weekdays with green plantain.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: plate, plating: beside, base: tubers yellow, sauce: chunky orange red, toppings: [smoked_fish, aubergine cream]}
ingredients:
  - 8 african_aubergine
  - 200 g smoked_fish | maquereau, sans arêtes | mackerel, boned
  - 3 tomato
  - 1 onion | émincé | sliced
  - 15 g ginger
  - 1 scotch_bonnet
  - 3 tbsp palm_oil
  - 4 green_plantain
  - salt
steps:
  - fr: Faites bouillir les plantains pelés 22 min ; cuisez les aubergines dans la même eau et sortez-les dès que leur peau se décolle.
    en: Boil the peeled plantains for 22 min; cook the garden eggs in the same water and lift them out once their skins loosen.
  - fr: Pendant ce temps, faites frire l’oignon dans l’huile de palme, puis les tomates broyées avec le gingembre et le piment, 12 min en tout.
    en: Meanwhile, fry the onion in the palm oil, then the tomatoes ground with the ginger and Scotch bonnet, 12 min in all.
  - fr: Pelez les aubergines, écrasez-les à la fourchette et ajoutez-les avec le poisson fumé en gros morceaux.
    en: Skin the garden eggs, mash with a fork and add with the smoked fish in large pieces.
  - fr: Salez, laissez l’huile remonter 10 min à feu doux et servez avec les plantains.
    en: Season, let the oil rise for 10 min on low and serve with the plantains.
