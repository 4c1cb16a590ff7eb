title: {fr: Vindaye de poisson, en: Fish vindaye}
aliases: [vinday pwason]
summary:
  fr: Thon saisi puis mariné à la moutarde, au curcuma et au vinaigre, emporté dans du pain à la plage.
  en: Seared tuna steeped in mustard, turmeric and vinegar, taken to the beach in bread.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 3
starch: {side: mu-pain-maison, dish: {fr: Vindaye de poisson, en: Fish vindaye}, alternatives: [mu-riz-blanc, mu-farata-nature]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: onion yellow, toppings: [fish_steak gold, chilli green]}
ingredients:
  - 550 g fresh_tuna | en gros cubes | in large cubes
  - 2 tbsp mustard_seeds
  - 5 clove garlic
  - 15 g ginger
  - 2 tsp turmeric
  - 2 onion | en pétales | in petals
  - 3 green_chilli optional | fendus | slit
  - 3 tbsp vinegar
  - 5 tbsp vegetable_oil
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Salez le thon et faites-le dorer 6 min dans l’huile. Retirez-le.
    en: Salt the tuna and brown it in the oil for 6 min. Lift it out.
  - fr: Écrasez les graines de moutarde, l’ail et le gingembre. Chauffez-les 1 min à feu doux dans la même huile avec le curcuma, sans plus, sinon ils deviennent amers.
    en: Crush the mustard seeds, garlic and ginger. Warm them in the same oil with the turmeric for 1 min on low heat, no more, or they turn bitter.
  - fr: Ajoutez les oignons et les piments 2 min, pour qu’ils restent croquants, puis le vinaigre et le poisson hors du feu.
    en: Add the onions and chillies for 2 min, so that they stay crunchy, then the vinegar and fish off the heat.
  - fr: Laissez les saveurs se fondre 30 min.
    en: Let the flavours merge for 30 min.
  - fr: Fendez la baguette et garnissez-la de vindaye.
    en: Split the baguette and fill it with the vindaye.
    for_starch: true
