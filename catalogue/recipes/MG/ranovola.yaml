title: {fr: Ranovola, en: Ranovola}
aliases: [ranon’ampango, eau de riz brûlé]
summary:
  fr: L’« eau d’or » bouillie sur la croûte du riz, qui accompagne chaque repas malgache.
  en: The “golden water” boiled on the rice crust that comes with every Malagasy meal.
type: drink
servings: 4
minutes: 40
frequency: everyday
keeps: 1
art: {vessel: cup, plating: pool, sauce: clear caramel}
ingredients:
  - 70 g rice
  - 1.3 l water
steps:
  - fr: Étalez le riz dans une marmite sans revêtement, couvrez-le à peine d’eau et cuisez-le 12 min, jusqu’à ce qu’il soit sec.
    en: Spread the rice in an uncoated pot, barely cover with water and cook for 12 min, until dry.
  - fr: Laissez-le attacher 10 min à feu moyen ; la croûte doit être brun foncé, jamais noire.
    en: Let it catch over medium heat for 10 min; the crust should be dark brown, never black.
  - fr: Versez le reste de l’eau en vous gardant de la vapeur, faites bouillir 10 min et filtrez. Buvez chaud.
    en: Pour in the rest of the water, minding the steam, boil for 10 min and strain. Drink hot.
