title: {fr: Sauce feuilles de taro, en: Taro leaf sauce}
aliases: [hakko diabéré, haako jaabere]
summary:
  fr: Jeunes feuilles de taro fondues dans l’arachide, une sauce d’hivernage cueillie derrière la case.
  en: Young taro leaves melted into peanut, a rainy-season sauce picked behind the house.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy green orange, toppings: [chilli]}
ingredients:
  - 450 g taro_leaves | jeunes | young
  - 80 g peanut_paste
  - 1 onion | pilé | pounded
  - 1.5 tbsp soumbala
  - 1 scotch_bonnet
  - 2 tbsp palm_oil
  - 300 g parboiled_rice
  - salt
steps:
  - fr: Avec des gants, retirez les côtes des feuilles de taro et émincez-les. Faites-les bouillir 30 min et jetez l’eau ; ne les goûtez pas avant, elles irritent la gorge.
    en: Wearing gloves, strip the ribs from the taro leaves and shred them. Boil for 30 min and discard the water; do not taste them sooner, as they sting the throat.
  - fr: Remettez-les sur le feu avec de l’eau à hauteur, la pâte d’arachide, l’oignon, le soumbala, le piment entier, l’huile de palme et du sel.
    en: Return them to the heat with water to cover, the peanut paste, onion, locust beans, whole Scotch bonnet, palm oil and salt.
  - fr: Mijotez 35 min, jusqu’à ce que les feuilles se défassent complètement.
    en: Simmer for 35 min, until the leaves fall apart completely.
  - fr: Pendant ce temps, comptez 22 min à couvert pour le riz, dans deux fois son volume d’eau, et servez ensemble.
    en: Meanwhile, allow the rice 22 min under a lid in twice its volume of water, and serve together.
