title: {fr: Arnabit maqli, en: Arnabeet makli}
aliases: [chou-fleur frit égyptien, قرنبيط مقلي]
summary:
  fr: Chou-fleur en beignets à l’ail et au cumin, qui fait un repas d’hiver avec du pain et des tomates.
  en: Cauliflower in a garlic and cumin batter, which makes a winter meal with bread and tomatoes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 0
goes_with: [eg-salata-baladi, eg-salatet-tahina]
art: {vessel: basket, plating: pile, toppings: [cauliflower gold, tomato], finish: herbs}
ingredients:
  - 1 cauliflower | en bouquets | in florets
  - 1 tbsp cumin
  - 2 egg
  - 120 g wheat_flour
  - 4 clove garlic | râpées | grated
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 500 ml vegetable_oil for_frying
  - 2 tomato
  - 4 pita | ou pain baladi | or baladi bread
  - 0.5 tsp salt | pour la pâte | for the batter
  - salt
steps:
  - fr: Blanchissez le chou-fleur 5 min dans de l’eau salée avec la moitié du cumin.
    en: Blanch the cauliflower for 5 min in salted water with half the cumin.
  - fr: Battez les œufs, la farine, l’ail, la coriandre, le sel mesuré et le reste de cumin avec assez d’eau pour une pâte qui enrobe.
    en: Beat the eggs, flour, garlic, coriander, measured salt and remaining cumin with enough water for a coating batter.
  - fr: Trempez-y les bouquets égouttés et dorez-les 4 min par fournée dans l’huile à 175 °C.
    en: Dip in the drained florets and fry in the oil at 175 °C for 4 min per batch.
  - fr: Écrasez-les dans le pain pita avec des tranches de tomate.
    en: Squash them into the pitta with slices of tomato.
