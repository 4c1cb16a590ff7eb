title: {fr: Ron’akoho, en: Ron’akoho}
aliases: [akoho rony, bouillon de poulet au gingembre]
summary:
  fr: Bouillon de poulet chargé de gingembre, donné aux accouchées et à quiconque a pris froid.
  en: Chicken broth heavy with ginger, given to new mothers and anyone who has caught a chill.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
freezes: true
goes_with: [mg-lasary-voatabia]
starch: {side: mg-vary-fotsy, dish: {fr: Ron’akoho, en: Ron’akoho}, alternatives: [mg-vary-mena]}
art: {vessel: calabash, plating: beside, base: rice, sauce: clear gold, toppings: [drumstick cream], finish: herbs}
ingredients:
  - 800 g chicken | fermier, en morceaux | free-range, in pieces
  - 60 g ginger
  - 1 tomato
  - 3 spring_onion
  - 1.4 l water | pour le bouillon | for the broth
  - 300 g rice for_starch
  - salt
steps:
  - fr: Posez le poulet côté peau dans une marmite chaude et laissez-le rendre sa graisse 8 min, sans brunir.
    en: Lay the chicken skin down in a hot pot and let it give up its fat for 8 min, without browning.
  - fr: Ajoutez le gingembre en lamelles, la tomate en quartiers, l’eau et du sel. Tenez 1 h au frémissement, jusqu’à ce que la chair, bien cuite, quitte l’os.
    en: Add the sliced ginger, quartered tomato, water and salt. Hold at a simmer for 1 h, until the flesh is cooked through and leaves the bone.
  - fr: Pendant ce temps, cuisez le riz 20 min dans deux fois son volume d’eau, pour qu’il soit un peu mou.
    en: Meanwhile, cook the rice for 20 min in twice its volume of water, so it is on the soft side.
    for_starch: true
  - fr: Parsemez le bouillon d’oignons verts et servez-le très chaud.
    en: Scatter the broth with the spring onions and serve very hot.
