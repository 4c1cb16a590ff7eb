title: {fr: Foufou, en: Fufu}
aliases: [foofoo]
summary:
  fr: Le foufou aigrelet de manioc fermenté que les familles aku servent avec leurs soupes.
  en: The tangy fermented cassava fufu that Aku families serve with their soups.
type: side
servings: 4
minutes: 30
frequency: sometimes
keeps: 1
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 700 g cassava_dough
  - 400 ml water
steps:
  - fr: Défaites la pâte de manioc dans l’eau et passez-la au tamis pour retenir les fibres.
    en: Break up the cassava dough in the water and push it through a sieve to catch the fibres.
  - fr: Cuisez cette pâte de manioc 20 min à feu moyen en la retournant sans arrêt, jusqu’à ce qu’elle soit brillante et sans trace blanche.
    en: Cook the cassava dough over medium heat for 20 min, turning it constantly, until glossy with no white streaks.
  - fr: Formez des boules avec une cuillère mouillée.
    en: Shape it into balls with a wet spoon.
