title: {fr: Supu ya pweza, en: Supu ya pweza}
summary:
  fr: Bouillon rose de poulpe au poivre, vendu à la tasse le soir aux carrefours de Dar es Salaam.
  en: Pink, peppery octopus broth, sold by the cup at Dar es Salaam’s crossroads in the evening.
type: soup
servings: 4
minutes: 70
frequency: regional
keeps: 1
art: {vessel: bowl, plating: pool, sauce: clear pink, toppings: [octopus, lime]}
ingredients:
  - 700 g octopus | nettoyé | cleaned
  - 1.2 l water
  - 20 g ginger | en lamelles | sliced
  - 3 clove garlic
  - 0.5 tsp black_pepper
  - 2 lime
  - salt
steps:
  - fr: Battez le poulpe au rouleau 3 min pour l’assouplir et rincez bien les ventouses.
    en: Beat the octopus with a rolling pin for 3 min to relax it and rinse the suckers well.
  - fr: Cuisez-le 55 min à petits bouillons dans l’eau avec le gingembre et l’ail.
    en: Cook it at a low boil in the water with the ginger and garlic for 55 min.
  - fr: Quand il est tendre, coupez-le en bouchées et remettez-le dans son jus avec le poivre, le jus des citrons verts et un rien de sel.
    en: Once tender, cut it into bites and return to its liquid with the black pepper, lime juice and a hint of salt.
