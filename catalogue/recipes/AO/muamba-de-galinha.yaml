title: {fr: Muamba de galinha, en: Muamba de galinha}
aliases: [moamba de galinha, chicken muamba]
summary:
  fr: Poule à l’huile de palme, au gombo et à la courge, le déjeuner du samedi à Luanda avec son funge.
  en: Hen stewed with palm oil, okra and squash, Luanda’s Saturday lunch with its funge.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 105
festive: true
frequency: everyday
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: ao-funge, dish: {fr: Muamba de galinha, en: Muamba de galinha}, alternatives: [ao-pirao, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball grey, sauce: chunky orange red, toppings: [drumstick, okra, pumpkin]}
ingredients:
  - 1.4 kg chicken | en morceaux | in pieces
  - 5 clove garlic
  - 1 lemon
  - 3 bird_chilli optional | jindungo | jindungo
  - 2 onion
  - 3 tomato
  - 500 g pumpkin
  - 250 g okra
  - 6 tbsp palm_oil
  - 450 ml water
  - 450 g cassava_flour for_starch
  - salt
steps:
  - fr: Pilez l’ail et les piments avec du sel, ajoutez le jus du citron et laissez-y le poulet 30 min.
    en: Pound the garlic and chillies with salt, add the lemon juice and leave the chicken in it for 30 min.
  - fr: Colorez-le 10 min dans l’huile de palme, puis couvrez-le des oignons et des tomates hachés et laissez suer 15 min.
    en: Brown it in the palm oil for 10 min, then cover with the chopped onions and tomatoes and sweat for 15 min.
  - fr: Ajoutez le potiron en cubes et l’eau, et cuisez 20 min.
    en: Add the cubed pumpkin and water and cook for 20 min.
  - fr: Ajoutez les gombos coupés en deux, et laissez cuire 14 min, jusqu’à ce que la sauce soit liée et le jus du poulet clair.
    en: Add the halved okra, and cook for 14 min, until the sauce has thickened and the chicken juices run clear.
  - fr: Pendant ce temps, battez énergiquement la farine de manioc 10 min dans deux fois son volume d’eau bouillante, pour un funge lisse et collant.
    en: Meanwhile, beat the cassava flour hard for 10 min in twice its volume of boiling water, for a smooth, sticky funge.
    for_starch: true
