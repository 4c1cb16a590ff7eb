title: {fr: Slata mechouia, en: Slata mechouia}
aliases: [salade méchouia, salade grillée tunisienne, سلاطة مشوية]
summary:
  fr: Poivrons, piments et tomates brûlés sur la braise puis pilés, l’entrée de toutes les tables tunisiennes.
  en: Peppers, chillies and tomatoes charred on embers and pounded, the starter on every Tunisian table.
type: starter
servings: 4
minutes: 55
frequency: everyday
occasions: [iftar]
keeps: 2
art: {vessel: plate, plating: pool, sauce: minced khaki gold, toppings: [egg, olive black]}
ingredients:
  - 4 green_pepper
  - 2 green_chilli optional
  - 3 tomato
  - 3 clove garlic | en chemise | unpeeled
  - 1 tsp caraway | moulu | ground
  - 3 tbsp olive_oil
  - 0.5 tin tinned_tuna
  - 2 egg
  - 30 g black_olives optional
  - salt
steps:
  - fr: Faites noircir poivrons, piments, tomates et ail 20 min sur des braises ou sous le gril, en retirant les plus petits d’abord. Couvrez-les 10 min.
    en: Blacken the green peppers, chillies, tomatoes and garlic for 20 min on embers or under the grill, removing the smallest first. Leave, covered, for 10 min.
  - fr: Pendant ce temps, cuisez les œufs 10 min à l’eau bouillante.
    en: Meanwhile, cook the eggs in boiling water for 10 min.
  - fr: Pelez et épépinez les légumes, puis pilez-les grossièrement avec le carvi et du sel.
    en: Peel and seed the vegetables, then pound them coarsely with the caraway and salt.
  - fr: Étalez, arrosez d’huile et décorez de thon, d’olives et de quartiers d’œuf.
    en: Spread out, pour on the oil and decorate with the tuna, olives and egg quarters.
