title: {fr: Mehallabeya à l’abricot, en: Apricot mehalabeya}
aliases: [mehalabeyet amar el-din, qamar al-din, مهلبية قمر الدين]
summary:
  fr: Entremets acidulé d’abricots secs, servi très frais pendant le ramadan.
  en: A tangy dried apricot pudding, served well chilled in Ramadan.
type: dessert
servings: 6
minutes: 160
frequency: sometimes
occasions: [iftar]
keeps: 3
art: {vessel: bowl, plating: pool, sauce: smooth orange, toppings: [coconut, raisin]}
ingredients:
  - 220 g dried_apricots | à la place de la pâte d’abricot qamar al-din | in place of qamar al-din apricot leather
  - 950 ml water
  - 60 g sugar
  - 40 g cornflour
  - 2 tbsp desiccated_coconut optional
steps:
  - fr: Faites frémir les abricots secs 25 min dans l’eau, mixez et passez au tamis.
    en: Simmer the dried apricots in the water for 25 min, blend and sieve.
  - fr: Ajoutez le sucre et la fécule délayée à l’eau froide, puis faites bouillir 3 min, jusqu’à ce que la purée brille.
    en: Add the sugar and the cornflour slaked in cold water, then boil for 3 min, until glossy.
  - fr: Laissez prendre 2 h au froid dans des coupes et décorez de noix de coco.
    en: Set in glasses in the fridge for 2 h and decorate with the coconut.
