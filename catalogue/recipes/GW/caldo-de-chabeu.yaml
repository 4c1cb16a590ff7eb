title: {fr: Caldo de chabéu, en: Caldo de chabéu}
aliases: [tchebén, kaldu di tcheben]
summary:
  fr: Poisson, gombos et djagatu dans la pulpe de noix de palme, le grand plat des Bijagós et des jours de fête.
  en: Fish, okra and bitter aubergine in palm nut pulp, the great dish of the Bijagós and of feast days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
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
  - 2 bird_chilli
  - 320 g rice
  - salt
steps:
  - fr: Assaisonnez le mérou de jus de citron, d’ail et de sel et gardez-le au frais.
    en: Season the grouper with the lemon juice, garlic and salt and keep it cool.
  - fr: Diluez la pulpe de noix de palme dans l’eau et faites-la bouillir 20 min avec l’oignon et les piments.
    en: Dilute the palm nut pulp with the water and boil it with the onion and chillies for 20 min.
  - fr: Ajoutez les aubergines et les gombos pour 12 min, puis le poisson et sa marinade pour 12 min à feu doux.
    en: Add the aubergines and okra for 12 min, then the fish and its marinade for 12 min on low heat.
  - fr: Pendant ce temps, cuisez le riz sans sel, 18 min dans deux fois son volume d’eau, et servez-le en assiettes creuses sous le caldo.
    en: Meanwhile, cook the rice unsalted, 18 min in twice its volume of water, and serve it in deep plates under the caldo.
