title: {fr: Sauce soumbara, en: Soumbara broth with rice}
summary:
  fr: Sauce claire et sans huile au néré fermenté et au poisson fumé, versée sur un riz bien tendre.
  en: A thin, oil-free sauce of fermented locust beans and smoked fish, poured over soft rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: gn-riz-etuve, dish: {fr: Sauce soumbara, en: Soumbara broth}, alternatives: [gn-fonio-nature, gn-tori-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: clear dark_brown, toppings: [smoked_fish, aubergine light_green, lime]}
ingredients:
  - 40 g soumbala
  - 1 onion
  - 2 bird_chilli optional
  - 900 ml water | pour la sauce | for the sauce
  - 250 g smoked_fish | en gros morceaux, sans arêtes | in large boneless pieces
  - 4 african_aubergine | fendues | split
  - 400 g parboiled_rice for_starch
  - 1 lime
  - salt
steps:
  - fr: Grillez le soumbala 2 min dans une marmite sèche, puis pilez-le avec l’oignon et les piments.
    en: Toast the locust beans in a dry pot for 2 min, then pound them with the onion and chillies.
  - fr: Délayez dans l’eau, ajoutez le poisson fumé et les aubergines et faites bouillir 25 min à feu moyen.
    en: Stir into the water, add the smoked fish and aubergines and boil over medium heat for 25 min.
  - fr: Pendant ce temps, cuisez le riz un peu mou, 25 min à couvert et à feu doux, dans deux fois et demie son volume d’eau salée.
    en: Meanwhile, cook the rice on the soft side, 25 min under a lid on low heat, in two and a half times its volume of salted water.
    for_starch: true
  - fr: Salez le bouillon, pressez-y le citron vert et servez-le brûlant.
    en: Season the broth, squeeze in the lime and serve it scalding hot.
