title: {fr: Tori sauce gombo, en: Tori with okra sauce}
aliases: [tô de manioc, toori]
summary:
  fr: Pâte élastique de farine de manioc et sauce gluante au poisson sec, le dîner de la Haute-Guinée.
  en: A stretchy cassava flour paste with a slippery dried fish sauce, the dinner of Upper Guinea.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: gn-tori-nature, dish: {fr: Sauce gombo au poisson sec, en: Okra sauce with dried fish}, alternatives: [bf-to-de-mais, gn-riz-etuve, gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: okra green, toppings: [smoked_fish]}
ingredients:
  - 80 g dried_fish | désarêté | boned
  - 1 onion
  - 2 tbsp soumbala
  - 2 bird_chilli optional
  - 550 ml water | pour la sauce | for the sauce
  - 300 g okra | pilés | pounded
  - 380 g cassava_flour for_starch
  - 1.1 l water for_starch | pour le tori | for the tori
  - salt
steps:
  - fr: Pilez le poisson séché, l’oignon, le soumbala et les piments. Faites-en un bouillon avec l’eau de la sauce, 15 min à feu moyen.
    en: Pound the dried fish, onion, locust beans and chillies. Make a broth of them with the water for the sauce, 15 min over medium heat.
  - fr: Ajoutez les gombos, salez et cuisez 12 min sans couvrir.
    en: Add the okra, season and cook uncovered for 12 min.
  - fr: Pendant ce temps, faites bouillir l’eau du tori et versez-y la farine de manioc en pluie, en tournant vite. Travaillez 20 min à feu doux en écrasant les grumeaux contre la paroi, jusqu’à obtenir une pâte translucide.
    en: Meanwhile, boil the water for the tori and sprinkle in the cassava flour, stirring fast. Work it on low heat for 20 min, crushing any lumps against the side, to a translucent paste.
    for_starch: true
  - fr: Roulez-la en boules dans un bol mouillé et entourez-les de sauce.
    en: Roll it into balls in a wet bowl and surround them with sauce.
    for_starch: true
