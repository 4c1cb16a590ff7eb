title: {fr: Thiou diwtir, en: Thiou diwtir}
aliases: [cuu diwtiir, thiou tiir, thiou à l’huile de palme]
summary:
  fr: Poisson et gros légumes mijotés à l’huile de palme rouge, pour le repas de midi.
  en: Fish and chunky vegetables simmered in red palm oil, for the midday meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 2
goes_with: [sn-beugueudj]
starch: {side: sn-riz-blanc, dish: {fr: Thiou diwtir, en: Thiou diwtir}, alternatives: [gn-fonio-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: onion rust red, toppings: [fish_steak, cassava, okra, carrot]}
ingredients:
  - 700 g capitaine | en darnes | in steaks
  - 4 tbsp palm_oil
  - 3 onion | émincés | sliced
  - 2 tomato | écrasées | crushed
  - 25 g guedj
  - 250 g cassava
  - 2 carrot | fendues | split lengthways
  - 6 okra
  - 1 scotch_bonnet optional
  - 1 lime
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Pelez le manioc, fendez-le et retirez la fibre centrale. Salez le capitaine.
    en: Peel the cassava, split it and cut out the woody core. Salt the Nile perch.
  - fr: Chauffez l’huile de palme à feu moyen sans la laisser fumer et faites-y tomber les oignons et les tomates 10 min.
    en: Warm the palm oil over medium heat without letting it smoke and cook down the onions and tomatoes in it for 10 min.
  - fr: Ajoutez le guedj, le manioc, les carottes et de l’eau à hauteur. Cuisez 25 min, jusqu’à ce que le manioc soit tendre à cœur.
    en: Add the fermented fish, cassava, carrots and water to cover. Cook for 25 min, until the cassava is tender right through.
  - fr: "Pendant ce temps, préparez un riz blanc : 18 min à couvert, à feu doux, dans une fois et demie son volume d’eau salée."
    en: Meanwhile, cook the rice for 18 min, covered, on low heat in one and a half times its volume of salted water.
    for_starch: true
  - fr: Posez le poisson, les gombos et le piment entier dans la sauce et laissez réduire 15 min. Pressez le citron vert dessus quand le poisson est cuit et que l’huile rouge remonte.
    en: Lay the fish, okra and whole Scotch bonnet in the sauce and reduce for 15 min. Squeeze in the lime when the fish is cooked through and the red oil rises.
