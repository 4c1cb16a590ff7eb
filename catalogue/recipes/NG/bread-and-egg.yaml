title: {fr: Pain-omelette du mai shayi, en: Mai shayi bread and egg}
aliases: [bread and egg]
summary:
  fr: Pain de mie pressé dans une omelette au piment, avalé sur un banc avant le travail.
  en: Soft bread pressed into a chilli omelette, eaten on a bench before work.
type: breakfast
meals: [breakfast, dinner]
servings: 2
minutes: 12
frequency: everyday
occasions: [suhoor]
keeps: 0
same_as: gh-bread-and-egg
art: {vessel: enamel, plating: pile, toppings: [bread_slice gold, tomato]}
ingredients:
  - 4 slice sliced_bread | épaisses | thick
  - 3 egg
  - 1 tomato
  - 0.5 onion
  - 0.25 scotch_bonnet optional
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Cassez les œufs dans un gobelet, coupez-y menu la tomate, l’oignon et le piment, salez et battez.
    en: Crack the eggs into a mug, cut in the tomato, onion and Scotch bonnet very small, season and beat.
  - fr: Versez dans l’huile bien chaude. Au bout de 1 min, posez le pain de mie sur l’œuf encore baveux.
    en: Pour into the hot oil. After 1 min, lay the bread on the still-runny egg.
  - fr: Retournez l’ensemble, rabattez l’omelette qui dépasse et refermez les tranches l’une sur l’autre.
    en: Flip the lot, tuck in the overhanging omelette and close the slices onto each other.
  - fr: Écrasez à la spatule 3 min, en retournant, jusqu’à ce que le pain soit grillé.
    en: Press with a spatula for 3 min, turning, until the bread is toasted.
