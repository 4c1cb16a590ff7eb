title: {fr: Dumboy, en: Dumboy}
summary:
  fr: Manioc frais bouilli et pilé en une pâte collante, que l’on avale à la cuillère avec la soupe.
  en: Fresh cassava boiled and pounded to a sticky dough, swallowed from a spoon with soup.
type: side
servings: 4
minutes: 70
frequency: sometimes
keeps: 0
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 1.1 kg cassava
  - 2 l water
steps:
  - fr: Retirez l’écorce et le cœur ligneux du manioc, puis faites bouillir les morceaux 30 min dans l’eau, jusqu’à ce qu’ils soient tendres.
    en: Remove the bark and woody core from the cassava, then boil the pieces in the water for 30 min, until soft.
  - fr: Jetez l’eau et laissez-les ressuyer 10 min.
    en: Discard the water and let them dry off for 10 min.
  - fr: Battez-les 15 min au mortier en trempant souvent le pilon dans de l’eau propre ; le dumboy est prêt quand il claque sous les coups.
    en: Beat them in a mortar for 15 min, often dipping the pestle in clean water; the dumboy is ready when it pops under the blows.
