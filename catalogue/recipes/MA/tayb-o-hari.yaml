title: {fr: Tayb o hari, en: Tayb o hari}
aliases: [taib ou hari, pois chiches au cumin, طايب وهاري]
summary:
  fr: Pois chiches et fèves bouillis, vendus chauds dans un cornet de papier à la tombée du jour.
  en: Boiled chickpeas and broad beans, sold hot in a paper cone at dusk.
type: snack
servings: 6
minutes: 105
frequency: sometimes
keeps: 3
freezes: true
advance:
  hours: 24
  fr: Faites tremper les pois chiches et les fèves au réfrigérateur, en renouvelant l’eau une fois.
  en: Soak the chickpeas and broad beans in the fridge, changing the water once.
art: {vessel: bowl, plating: pool, base: beans beige, toppings: [chickpeas], finish: spice}
ingredients:
  - 180 g chickpeas
  - 120 g dried_broad_beans | entières | whole
  - 1 tbsp cumin
  - 0.5 tsp chilli_powder optional
  - 2 l water
  - salt
steps:
  - fr: Rincez les légumes secs et faites-les bouillir 10 min à gros bouillons dans l’eau.
    en: Rinse the pulses and boil them hard in the water for 10 min.
  - fr: Baissez le feu et laissez cuire à couvert 1 h 30, jusqu’à ce qu’ils s’écrasent d’une simple pression.
    en: Lower the heat and cook, covered, for 1 h 30, until they crush at a touch.
  - fr: Égouttez et secouez-les, fumants, avec le cumin, le piment et du sel.
    en: Drain and shake them, steaming, with the cumin, chilli powder and salt.
