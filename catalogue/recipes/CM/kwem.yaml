title: {fr: Kwem sans sel, en: Kwem}
aliases: [kpwem, kpem]
summary:
  fr: Jeunes feuilles de manioc au jus de noix de palme, cuites sans sel à la manière beti et mangées avec du macabo.
  en: Young cassava leaves in palm nut juice, cooked without salt the Beti way and eaten with cocoyam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 3
freezes: true
starch: {side: cm-macabo-bouilli, dish: {fr: Kwem sans sel, en: Kwem}, alternatives: [cm-manioc-bouilli, cm-plantains-bouillis]}
art: {vessel: calabash, plating: beside, base: tubers cream, sauce: leafy khaki orange, toppings: [aubergine light_green]}
ingredients:
  - 500 g cassava_leaves | pilées | pounded
  - 300 g palm_nut_pulp
  - 4 african_aubergine
  - 1 l water
  - 1 kg cocoyam for_starch
steps:
  - fr: Faites bouillir les feuilles de manioc dans l’eau 30 min, marmite ouverte, pour en chasser les composés toxiques.
    en: Boil the cassava leaves in the water for 30 min with the pot open, to drive off their toxic compounds.
  - fr: Ajoutez la pulpe de noix de palme et les aubergines africaines coupées en quartiers.
    en: Stir in the palm nut pulp and the quartered African aubergines.
  - fr: Poursuivez 40 min à feu moyen en remuant de temps en temps et en ajoutant de l’eau si le fond attache. Le kwem vire au vert olive et reste un peu coulant.
    en: Cook for another 40 min over medium heat, stirring from time to time and adding water if it catches. The kwem turns olive green and stays a little runny.
  - fr: Pendant ce temps, pelez le macabo et cuisez-le 35 min à l’eau, jusqu’à ce qu’un couteau le traverse sans effort. Égouttez-le pour accompagner le kwem.
    en: Meanwhile, peel the cocoyam and boil it for 35 min, until a knife slides through. Drain it to go with the kwem.
    for_starch: true
  - fr: Écrasez les aubergines dans la sauce et servez en assiettes creuses.
    en: Crush the aubergines into the sauce and serve in deep plates.
