title: {fr: Manioc bouilli, en: Boiled cassava}
summary:
  fr: Tronçons de manioc doux cuits à grande eau, le complément des sauces de feuilles en pays de forêt.
  en: Lengths of sweet cassava cooked in plenty of water, eaten with leaf sauces in the forest regions.
type: side
servings: 4
minutes: 45
frequency: everyday
keeps: 2
art: {vessel: clay, plating: beside, base: tubers white}
ingredients:
  - 1 kg cassava
  - 2 l water
  - 1 tsp salt
steps:
  - fr: Tronçonnez le manioc et enlevez l’écorce brune avec la couche rosée du dessous. Fendez les morceaux, ôtez la fibre centrale et lavez-les.
    en: Cut the cassava into lengths and remove the brown bark with the pinkish layer beneath. Split the pieces, cut out the core and wash them.
  - fr: Faites-les bouillir 30 min à découvert dans l’eau avec le sel, jusqu’à ce qu’ils soient tendres à cœur et commencent à s’ouvrir.
    en: Boil them uncovered in the water with the salt for 30 min, until soft right through and starting to split.
  - fr: Jetez toute l’eau de cuisson. Ne mangez pas un morceau resté amer.
    en: Pour away all the cooking water. Do not eat any piece that tastes bitter.
