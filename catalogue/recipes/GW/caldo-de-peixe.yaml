title: {fr: Caldo de peixe de Bissau, en: Bissau fish caldo}
aliases: [mafé de peixe]
summary:
  fr: Le poisson du jour en sauce tomate avec gombos et djagatu, le mafé ordinaire posé sur le riz.
  en: The day’s fish in tomato sauce with okra and bitter aubergine, the ordinary topping for rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Caldo de peixe de Bissau, en: Bissau fish caldo}, alternatives: [cm-manioc-bouilli, sn-thiere-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: clear red, toppings: [fish, okra, aubergine light_green]}
ingredients:
  - 800 g bonga | écaillée, vidée et incisée | scaled, gutted and scored
  - 1 lemon
  - 2 clove garlic | pilé | pounded
  - 3 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 4 tomato | écrasées | crushed
  - 6 okra
  - 2 african_aubergine | en moitiés | halved
  - 2 bird_chilli optional
  - 600 ml water | pour le caldo | for the caldo
  - 400 g rice for_starch
  - salt
steps:
  - fr: Arrosez les ethmaloses du jus du citron, avec l’ail et du sel. Faites compoter les oignons et les tomates 8 min dans l’huile.
    en: Sprinkle the bonga with the lemon juice, garlic and salt. Stew the onions and tomatoes in the oil for 8 min.
  - fr: Versez l’eau, ajoutez les gombos, les aubergines et les piments entiers, et faites bouillir 12 min.
    en: Pour in the water, add the okra, aubergines and whole chillies, and boil for 12 min.
  - fr: Couchez le poisson dans la sauce avec sa marinade et laissez frémir 12 min, en secouant la marmite au lieu de remuer. Attention aux arêtes en servant.
    en: Lay the fish in the sauce with its marinade and simmer for 12 min, shaking the pot instead of stirring. Watch for bones when serving.
  - fr: Pendant ce temps, laissez le riz gonfler 18 min dans une casserole fermée, à feu doux, avec deux fois son volume d’eau salée.
    en: Meanwhile, let the rice swell for 18 min in a closed pan on low heat, with twice its volume of salted water.
    for_starch: true
