title: {fr: Mafé de légumes, en: Vegetable mafé}
summary:
  fr: La version sans viande du mafé, où navet, potiron et chou cuisent en gros morceaux dans la sauce d’arachide.
  en: The meatless version of mafé, with turnip, pumpkin and cabbage cooked in large pieces in the peanut sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 3
freezes: true
goes_with: [sn-sauce-kaani]
starch: {side: sn-riz-blanc, dish: {fr: Mafé de légumes, en: Vegetable mafé}, alternatives: [gn-fonio-nature, sn-thiere-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: smooth caramel, toppings: [pumpkin, cabbage, okra, carrot]}
ingredients:
  - 120 g peanut_paste
  - 2 tbsp tomato_paste
  - 900 ml water | pour la sauce | for the sauce
  - 1 onion | râpé | grated
  - 1 tbsp soumbala
  - 1 turnip
  - 2 carrot
  - 250 g cabbage
  - 300 g pumpkin
  - 4 okra
  - 1 scotch_bonnet optional
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Fouettez à froid la pâte d’arachide, le concentré de tomate et l’eau. Ajoutez l’oignon, le soumbala et du sel et amenez à ébullition en remuant.
    en: Whisk the peanut paste, tomato purée and water together cold. Add the onion, locust beans and salt and bring to the boil, stirring.
  - fr: Plongez-y le navet, les carottes et le chou en gros quartiers et cuisez 20 min à feu moyen, à demi couvert, en raclant souvent le fond.
    en: Drop in the turnip, carrots and cabbage in big wedges and cook, half covered, over medium heat for 20 min, scraping the bottom often.
  - fr: Ajoutez le potiron en cubes, les gombos et le piment entiers. Poursuivez 20 min à feu doux, jusqu’à ce que les légumes soient tendres et que la sauce luise.
    en: Add the cubed pumpkin and the whole okra and Scotch bonnet. Cook for another 20 min on low heat, until the vegetables are tender and the sauce glistens.
  - fr: Pendant ce temps, cuisez le riz à l’étouffée 18 min à feu doux dans une fois et demie son volume d’eau salée ; servez-le sous les légumes.
    en: Meanwhile, cook the rice tightly covered on low heat for 18 min in one and a half times its volume of salted water; serve it under the vegetables.
    for_starch: true
