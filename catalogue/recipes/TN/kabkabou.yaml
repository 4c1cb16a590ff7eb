title: {fr: Kabkabou, en: Kabkabou}
aliases: [kabkabou de poisson, كبكابو]
summary:
  fr: Poisson mijoté avec tomates, câpres, olives et citron confit, un déjeuner acidulé de Tunis.
  en: Fish simmered with tomatoes, capers, olives and preserved lemon, a tangy Tunis lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
goes_with: [tn-slata-tounsia]
starch: {side: dz-baguette, dish: {fr: Kabkabou, en: Kabkabou}, alternatives: [ma-pain-rond]}
art: {vessel: clay, plating: pool, sauce: chunky red, toppings: [fish_steak, olive, lime yellow]}
ingredients:
  - 750 g grouper | en darnes | in steaks
  - 2 onion | émincés | sliced
  - 3 tomato | en quartiers | quartered
  - 2 tbsp tomato_paste
  - 2 tsp harissa optional
  - 2 tsp cumin
  - 2 tbsp capers
  - 60 g green_olives
  - 1 preserved_lemon | en tranches | sliced
  - 3 tbsp olive_oil
  - 350 ml water
  - 300 g baguette for_starch
steps:
  - fr: Blondissez les oignons 6 min dans l’huile. Ajoutez le concentré, la harissa et l’eau et cuisez 12 min.
    en: Cook the onions in the oil for 6 min until pale gold. Add the tomato purée, harissa and water and cook for 12 min.
  - fr: Poudrez le mérou de cumin et couchez-le dans la sauce avec les tomates.
    en: Dust the grouper with the cumin and lay it in the sauce with the tomatoes.
  - fr: Répartissez câpres, olives et citron confit, tous rincés, et laissez frémir 15 min, jusqu’à ce que l’arête centrale se détache.
    en: Scatter in the capers, olives and preserved lemon, all rinsed, and simmer for 15 min, until the centre bone loosens.
  - fr: Tranchez la baguette et servez-la avec le plat, chaud ou tiède.
    en: Slice the baguette and serve it with the dish, hot or warm.
    for_starch: true
