title: {fr: Ragoût d’aubergines africaines, en: Garden egg stew}
aliases: [nyaadewa froye]
summary:
  fr: Aubergines blanches écrasées dans une friture de tomate au maquereau fumé, servies en semaine avec du plantain vert.
  en: White garden eggs mashed into fried tomato with smoked mackerel, served on weekdays with green plantain.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: gh-ampesi, dish: {fr: Ragoût d’aubergines africaines, en: Garden egg stew}, alternatives: [ng-boiled-yam, ci-riz-blanc, gh-kenkey]}
art: {vessel: plate, plating: beside, base: tubers yellow, sauce: chunky orange red, toppings: [smoked_fish, aubergine cream]}
ingredients:
  - 8 african_aubergine
  - 200 g smoked_fish | maquereau, sans arêtes | mackerel, boned
  - 3 tomato
  - 1 onion | émincé | sliced
  - 15 g ginger
  - 1 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 4 green_plantain for_starch
  - salt
steps:
  - fr: Faites bouillir les aubergines 12 min et sortez-les dès que leur peau se décolle.
    en: Boil the garden eggs for 12 min and lift them out once their skins loosen.
  - fr: Pendant ce temps, pelez les plantains et faites-les bouillir 22 min ; égouttez-les au moment de servir.
    en: Meanwhile, peel the plantains and boil them for 22 min; drain when you are ready to serve.
    for_starch: true
  - fr: Faites frire l’oignon dans l’huile de palme, puis les tomates broyées avec le gingembre et le piment, 12 min en tout.
    en: Fry the onion in the palm oil, then the tomatoes ground with the ginger and Scotch bonnet, 12 min in all.
  - fr: Pelez les aubergines, écrasez-les à la fourchette et ajoutez-les avec le poisson fumé en gros morceaux.
    en: Skin the garden eggs, mash with a fork and add with the smoked fish in large pieces.
  - fr: Salez et laissez l’huile remonter 10 min à feu doux.
    en: Season and let the oil rise for 10 min on low.
