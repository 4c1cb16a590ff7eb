title: {fr: Fufu d’igname sauce claire, en: Yam fufu with clear chicken soup}
summary:
  fr: Igname pilée et bouillon de poulet à l’anis, comme dans les fufu-bars de Kpalimé et d’Atakpamé.
  en: Pounded yam and an aniseed-scented chicken broth, as in the fufu bars of Kpalimé and Atakpamé.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 75
festive: true
frequency: everyday
keeps: 3
freezes: true
starch: {side: ng-pounded-yam, dish: {fr: Sauce claire au poulet, en: Clear chicken soup}, alternatives: [gh-fufu, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: clear orange, toppings: [drumstick, aubergine cream, chilli green]}
ingredients:
  - 1.3 kg yam for_starch
  - 900 g chicken | en morceaux | in pieces
  - 3 tomato | mixées | blended
  - 1 onion
  - 20 g ginger
  - 1 tsp aniseed
  - 2 african_aubergine | en quartiers | quartered
  - 4 green_chilli optional
  - 1.2 l water
  - salt
steps:
  - fr: Écrasez l’oignon, le gingembre et l’anis et faites-y suer le poulet salé 12 min, sans matière grasse.
    en: Crush the onion, ginger and aniseed and sweat the salted chicken in them for 12 min, with no fat.
  - fr: Ajoutez tomates, eau, aubergines et piments entiers et laissez frémir 35 min, jusqu’à ce que la chair soit cuite à l’os.
    en: Add the tomatoes, water, aubergines and whole chillies and simmer for 35 min, until the flesh is cooked at the bone.
  - fr: Pendant ce temps, faites bouillir l’igname épluchée 25 min.
    en: Meanwhile, boil the peeled yam for 25 min.
    for_starch: true
  - fr: Pilez-la 12 min en la retournant d’une main mouillée, jusqu’à ce qu’elle claque sous le pilon. Servez aussitôt, le bouillon par-dessus.
    en: Pound it for 12 min, turning it with a wet hand, until it smacks under the pestle. Serve at once, with the broth over it.
    for_starch: true
