title: {fr: Vèkè à la viande fumée, en: Vèkè with smoked beef}
summary:
  fr: "Vèkè veut dire gombo en sango : une sauce filante à la viande boucanée, faite pour le gozo."
  en: Vèkè is Sango for okra, here a stretchy sauce with smoke-dried meat, made for gozo.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
starch: {side: cf-gozo, dish: {fr: Vèkè à la viande fumée, en: Vèkè with smoked beef}, alternatives: [cd-chikwangue, td-boule-de-mais]}
art: {vessel: calabash, plating: beside, base: ball cream, sauce: okra green, toppings: [meat]}
ingredients:
  - 400 g okra
  - 300 g smoked_beef | en morceaux | in pieces
  - 1 onion
  - 2 tomato
  - 2 clove garlic
  - 2 bird_chilli optional
  - 2 tbsp palm_oil
  - 800 ml water | pour la sauce | for the sauce
  - 340 g cassava_flour for_starch
  - 800 ml water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Brossez le bœuf fumé à l’eau chaude. Faites-le revenir 5 min dans l’huile de palme avec l’oignon, l’ail et les tomates hachés.
    en: Scrub the smoked beef in hot water. Fry it for 5 min in the palm oil with the chopped onion, garlic and tomatoes.
  - fr: Versez l’eau de la sauce et laissez la viande s’attendrir 45 min à couvert, à feu doux.
    en: Pour on the water for the sauce and let the meat soften for 45 min, covered, on low.
  - fr: Hachez les gombos très fin, ajoutez-les avec les piments et cuisez 12 min à découvert en battant. Goûtez avant de saler.
    en: Chop the okra very finely, add it with the chillies and cook for 12 min uncovered, beating. Taste before adding salt.
  - fr: "Pendant ce temps, faites le gozo : travaillez la farine de manioc 8 min dans son eau bouillante et arrondissez-la."
    en: Meanwhile, make the gozo by working the cassava flour into its boiling water for 8 min, then round it off.
    for_starch: true
