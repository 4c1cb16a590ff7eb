title: {fr: Sauce feuilles de taro, en: Taro leaf sauce}
aliases: [hakko diabéré, haako jaabere]
summary:
  fr: Jeunes feuilles de taro longuement cuites avec de l’arachide et du poisson fumé, une sauce d’hivernage pour le riz.
  en: Young taro leaves cooked at length with peanut and smoked fish, a rainy-season sauce for rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
keeps: 2
freezes: true
starch: {side: gn-riz-etuve, dish: {fr: Sauce feuilles de taro, en: Taro leaf sauce}, alternatives: [gn-fonio-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy dark_green orange, toppings: [smoked_fish, chilli]}
ingredients:
  - 450 g taro_leaves | jeunes | young
  - 80 g peanut_paste
  - 1 onion | pilé | pounded
  - 1.5 tbsp soumbala
  - 1 scotch_bonnet optional
  - 2 tbsp palm_oil
  - 400 g parboiled_rice for_starch
  - 180 g smoked_fish | sans arêtes | boned
  - salt
steps:
  - fr: Avec des gants, retirez les côtes des feuilles de taro et émincez-les. Faites-les bouillir 30 min et jetez l’eau ; ne les goûtez qu’en fin de recette, car mal cuites elles irritent la gorge.
    en: Wearing gloves, strip the ribs from the taro leaves and shred them. Boil for 30 min and discard the water; do not taste them until the end, as they sting the throat when undercooked.
  - fr: Remettez-les sur le feu avec de l’eau à hauteur, le poisson fumé, la pâte d’arachide, l’oignon, le soumbala, le piment entier, l’huile de palme et du sel.
    en: Return them to the heat with water to cover, the smoked fish, peanut paste, onion, locust beans, whole Scotch bonnet, palm oil and salt.
  - fr: Mijotez 35 min, jusqu’à ce que les feuilles se défassent complètement.
    en: Simmer for 35 min, until the leaves fall apart completely.
  - fr: Pendant ce temps, cuisez le riz 22 min à couvert et à feu doux, dans deux fois son volume d’eau salée, et servez ensemble.
    en: Meanwhile, cook the rice for 22 min under a lid on low heat in twice its volume of salted water, and serve together.
    for_starch: true
