title: {fr: Atkilt wat, en: Atkilt wat}
aliases: [tikil gomen, atakilt wot]
summary:
  fr: Chou, carottes et pommes de terre étuvés au curcuma, un plat doux des jours de jeûne.
  en: Cabbage, carrots and potatoes braised with turmeric, a mild dish for fasting days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
goes_with: [et-senig-karia]
starch: {side: et-injera-achetee, dish: {fr: Atkilt wat, en: Atkilt wat}, alternatives: [et-injera, et-dabo]}
art: {vessel: plate, plating: beside, base: flatbread, sauce: chunky yellow, toppings: [cabbage, carrot, potato]}
ingredients:
  - 1 onion | émincé | sliced
  - 3 carrot | en bâtonnets | in batons
  - 2 tbsp vegetable_oil
  - 3 clove garlic | haché | chopped
  - 10 g ginger | râpé | grated
  - 1 tsp turmeric
  - 2 potato | en quartiers | in wedges
  - 500 g cabbage | en larges lanières | in wide strips
  - 100 ml water
  - 6 injera for_starch
  - salt
steps:
  - fr: Faites revenir l’oignon et les carottes dans l’huile 5 min à feu moyen.
    en: Fry the onion and carrots in the oil over medium heat for 5 min.
  - fr: Ajoutez l’ail, le gingembre, le curcuma, les pommes de terre et l’eau. Laissez cuire à couvert 8 min.
    en: Add the garlic, ginger, turmeric, potatoes and water. Cook, covered, for 8 min.
  - fr: Entassez le chou par-dessus, salez et étuvez 15 min à feu doux, en le retournant à mi-cuisson.
    en: Heap the cabbage on top, season and braise over low heat for 15 min, turning it over halfway.
  - fr: Retirez du feu quand les légumes sont tendres et presque sans jus.
    en: Take off the heat when the vegetables are tender and nearly dry.
  - fr: Déposez-les sur les injeras.
    en: Spoon them onto the injera.
    for_starch: true
