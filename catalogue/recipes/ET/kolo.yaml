title: {fr: Kolo, en: Kolo}
aliases: [qolo]
summary:
  fr: Orge grillée mêlée d’arachides, que l’on fait circuler pendant la cérémonie du café.
  en: Roasted barley mixed with peanuts, passed round during the coffee ceremony.
type: snack
servings: 8
minutes: 55
frequency: everyday
keeps: 7
goes_with: [et-buna]
art: {vessel: calabash, plating: crown, base: beans tan, toppings: [peanut]}
ingredients:
  - 250 g pearl_barley
  - 70 g raw_peanuts
  - 2 tbsp sunflower_seeds
  - salt
steps:
  - fr: Faites bouillir l’orge 5 min à l’eau salée, égouttez-la et séchez-la 20 min sur un torchon.
    en: Boil the barley in salted water for 5 min, drain and dry on a tea towel for 20 min.
  - fr: Grillez-la dans une poêle épaisse, 15 min à feu moyen en remuant, jusqu’à ce qu’elle crépite et casse sous la dent.
    en: Roast it in a heavy pan over medium heat for 15 min, stirring, until it crackles and is brittle to the bite.
  - fr: Grillez à leur tour les arachides 7 min, en ajoutant les graines de tournesol vers la fin. Mélangez le tout une fois froid.
    en: Roast the peanuts in turn for 7 min, adding the sunflower seeds near the end. Mix everything once cold.
