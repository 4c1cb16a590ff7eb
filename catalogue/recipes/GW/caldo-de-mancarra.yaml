title: {fr: Caldo de mancarra, en: Caldo de mancarra}
aliases: [kaldu di mankara]
summary:
  fr: Poulet citronné dans un bouillon d’arachide passé au tamis, le déjeuner du dimanche à Bissau.
  en: Lemony chicken in a sieved peanut broth, Sunday lunch in Bissau.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: everyday
keeps: 3
freezes: true
goes_with: [gw-sumo-de-cabaceira]
starch: {side: ci-riz-blanc, dish: {fr: Caldo de mancarra, en: Caldo de mancarra}, alternatives: [gn-fonio-nature, sn-thiere-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy tan, toppings: [drumstick, lime yellow, chilli]}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 2 lemon
  - 3 clove garlic | pilé | pounded
  - 2 onion | en rondelles | in rings
  - 1 bay_leaf
  - 150 g roasted_peanuts | sans peau | skinned
  - 2 tomato
  - 700 ml water | chaude, pour le caldo | hot, for the caldo
  - 2 bird_chilli optional
  - 400 g rice for_starch
  - salt
steps:
  - fr: Laissez le poulet 20 min dans une cocotte avec l’ail, les oignons, le laurier, du sel et la moitié du jus des citrons. Couvrez et faites-le suer 15 min à feu doux.
    en: Leave the chicken in a casserole for 20 min with the garlic, onions, bay leaf, salt and half the lemon juice. Cover and sweat it on low heat for 15 min.
  - fr: Pilez les arachides avec les tomates, délayez dans l’eau et passez au tamis au-dessus de la cocotte.
    en: Pound the peanuts with the tomatoes, stir into the water and sieve over the casserole.
  - fr: Ajoutez les piments et laissez bouillir doucement 35 min, jusqu’à ce que le jus du poulet soit clair et le caldo crémeux.
    en: Add the chillies and boil gently for 35 min, until the chicken juices run clear and the caldo is creamy.
  - fr: Pendant ce temps, cuisez la bianda, le riz nature, 18 min à couvert et à feu doux dans deux fois son volume d’eau salée.
    en: Meanwhile, cook the bianda, the plain rice, covered, on low heat for 18 min in twice its volume of salted water.
    for_starch: true
  - fr: Versez le reste de citron dans le caldo hors du feu.
    en: Add the remaining lemon to the caldo off the heat.
