title: {fr: Igname bouillie, en: Boiled yam}
aliases: [isu sise]
summary:
  fr: Tranches d’igname farineuses cuites à l’eau salée, pour les sauces tomate, aux œufs ou aux feuilles.
  en: Floury slices of yam cooked in salted water, for tomato stew, egg sauce or greens.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 2
same_as: ci-igname-nature
art: {vessel: clay, plating: beside, base: tubers}
ingredients:
  - 1.2 kg yam
  - 1.2 l water
  - 1 tsp salt
steps:
  - fr: Tranchez l’igname à l’épaisseur d’un doigt, pelez chaque tranche et lavez-la pour qu’elle ne noircisse pas.
    en: Slice the yam a finger thick, peel each slice and wash it so that it does not darken.
  - fr: Rangez les tranches dans une marmite avec l’eau et le sel, et faites bouillir 20 min à couvert. Égouttez dès que le cœur est tendre.
    en: Pack the slices into a pot with the water and salt and boil, covered, for 20 min. Drain as soon as the centre is tender.
