title: {fr: Asida au rub, en: Asida with date syrup}
aliases: [aseeda bil rub, عصيدة بالرب]
summary:
  fr: Boule lisse de farine bouillie, cernée de sirop de dattes, pour le matin du Mawlid et les naissances.
  en: A smooth ball of boiled flour in a moat of date syrup, for Mawlid morning and for births.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 45
frequency: sometimes
occasions: [ceremony, eid_fitr]
keeps: 0
art: {vessel: clay, plating: beside, base: ball cream, sauce: smooth dark_brown gold, toppings: [butter]}
ingredients:
  - 260 g wheat_flour
  - 170 g dates | dénoyautées | stoned
  - 1.2 l water
  - 3 tbsp ghee
  - 0.5 tsp salt
steps:
  - fr: Faites bouillir les dattes 20 min dans un tiers de l’eau, pressez-les dans une passoire fine et réduisez le jus 10 min en sirop.
    en: Boil the dates in a third of the water for 20 min, press through a fine sieve and reduce the juice to a syrup for 10 min.
  - fr: Pendant ce temps, versez la farine d’un coup dans le reste d’eau bouillante salée. Battez-la contre la paroi, à feu doux, pendant 20 min, jusqu’à ce qu’elle soit élastique et sans grumeaux.
    en: Meanwhile, tip the flour all at once into the remaining boiling salted water. Beat it against the side of the pan over low heat for 20 min, until elastic and free of lumps.
  - fr: Façonnez en dôme avec une cuillère graissée, creusez le haut pour le ghee fondu et versez le sirop tout autour.
    en: Shape into a dome with a greased spoon, hollow the top for the melted ghee and pour the syrup all around.
