title: {fr: Caldo de chabéu, en: Caldo de chabéu}
aliases: [tchebén, kaldu di tcheben]
summary:
  fr: Poisson, gombos et aubergines amères dans la pulpe de noix de palme, le grand plat des jours de fête.
  en: Fish, okra and bitter aubergine in palm nut pulp, the great dish of feast days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: everyday
occasions: [ceremony]
keeps: 2
freezes: true
art: {vessel: clay, plating: beside, base: rice, sauce: smooth orange red, toppings: [fish_steak, okra, aubergine light_green]}
ingredients:
  - 750 g grouper | en darnes | in steaks
  - 1 lemon
  - 2 clove garlic | pilé | pounded
  - 350 g palm_nut_pulp
  - 700 ml water | pour le caldo | for the caldo
  - 1 onion | haché | chopped
  - 3 african_aubergine | en moitiés | halved
  - 8 okra
  - 2 bird_chilli optional
  - 400 g rice
  - salt
steps:
  - fr: Assaisonnez le mérou de jus de citron, d’ail et de sel et gardez-le au frais.
    en: Season the grouper with the lemon juice, garlic and salt and keep it cool.
  - fr: Diluez la pulpe de noix de palme dans l’eau et faites-la bouillir 20 min avec l’oignon et les piments.
    en: Dilute the palm nut pulp with the water and boil it with the onion and chillies for 20 min.
  - fr: Ajoutez les aubergines et les gombos et laissez cuire 12 min. Déposez le poisson avec sa marinade et pochez-le 12 min à feu doux.
    en: Add the aubergines and okra and cook for 12 min. Lay in the fish with its marinade and poach on low heat for 12 min.
  - fr: Pendant ce temps, cuisez le riz sans sel, 18 min à couvert dans deux fois son volume d’eau, et servez-le en assiettes creuses sous le caldo.
    en: Meanwhile, cook the rice unsalted, 18 min under a lid in twice its volume of water, and serve it in deep plates under the caldo.
