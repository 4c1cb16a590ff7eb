title: {fr: Maïs bouilli dans ses feuilles, en: Corn boiled in the husk}
summary:
  fr: Épis nouveaux sortis d’une marmite d’eau salée, le signe que la grande saison des pluies est là.
  en: New cobs lifted from a pot of salted water, the sign that the main rains have come.
type: snack
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
art: {vessel: leaf, plating: pile, toppings: [corn]}
ingredients:
  - 4 corn_cob | avec leurs feuilles | in their husks
  - 1.5 l water
  - 1 tsp salt
steps:
  - fr: Arrachez les barbes et les feuilles extérieures des épis de maïs, et tapissez la marmite de ces feuilles.
    en: Pull the silks and outer husks off the corn cobs, and line the pot with those husks.
  - fr: Ajoutez les épis, l’eau et le sel et faites bouillir 25 min à couvert.
    en: Add the cobs, water and salt and boil, covered, for 25 min.
  - fr: Retroussez les dernières feuilles en poignée et retrempez l’épi dans son eau avant de mordre.
    en: Peel back the last husks as a handle and dip the cob in its water again before biting.
