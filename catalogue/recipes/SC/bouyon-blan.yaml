title: {fr: Bouyon blan, en: Bouyon blan}
aliases: [bouillon blanc de poisson]
summary:
  fr: Bouillon clair de poisson au gingembre, acidulé ici au citron vert à la place du bilimbi, que l’on verse sur le riz.
  en: A clear fish broth with ginger, soured here with lime in place of bilimbi, for pouring over rice.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
goes_with: [sc-satini-papay]
starch: {side: tz-wali-mweupe, dish: {fr: Bouyon blan, en: Bouyon blan}, alternatives: [st-fruta-pao-cozida]}
art: {vessel: bowl, plating: beside, base: rice, sauce: clear cream, toppings: [fish_steak, lime]}
ingredients:
  - 1 kg red_snapper | en tronçons, avec la tête | in sections, with the head
  - 1 onion | émincé | sliced
  - 3 clove garlic | écrasé | crushed
  - 25 g ginger | en lamelles | sliced
  - 4 sprig thyme
  - 1 bird_chilli optional
  - 1 tbsp vegetable_oil
  - 1.1 l water
  - 2 lime
  - 300 g rice for_starch
  - salt
steps:
  - fr: Faites suer l’oignon, l’ail et le gingembre 3 min dans l’huile, sans couleur.
    en: Sweat the onion, garlic and ginger in the oil for 3 min, keeping them pale.
  - fr: Ajoutez la tête du vivaneau, le thym, le piment entier, l’eau et du sel. Faites bouillir 15 min en écumant, puis ôtez la tête.
    en: Add the snapper head, thyme, whole chilli, water and salt. Boil for 15 min, skimming, then remove the head.
  - fr: Pendant ce temps, laissez le riz gonfler 17 min à couvert dans deux fois son volume d’eau salée.
    en: Meanwhile, leave the rice to swell, covered, for 17 min in twice its volume of salted water.
    for_starch: true
  - fr: Pochez les tronçons 9 min dans le bouillon frémissant, jusqu’à ce qu’ils soient blancs à l’arête. Ajoutez le jus des citrons verts hors du feu.
    en: Poach the sections in the simmering broth for 9 min, until white at the bone. Add the lime juice off the heat.
  - fr: Arrosez-en le riz.
    en: Spoon over the rice.
    for_starch: true
