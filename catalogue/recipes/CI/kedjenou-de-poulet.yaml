title: {fr: Kédjénou de poulet, en: Chicken kedjenou}
aliases: [kedjenou, kédjénou]
summary:
  fr: Poulet cuit à l’étouffée, sans eau, dans un canari que l’on secoue, grand plat du pays baoulé.
  en: Chicken stewed without water in a sealed pot that is shaken, the great dish of Baoulé country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: sometimes
occasions: [christmas, easter]
keeps: 3
freezes: true
starch: {side: ci-attieke-nature, dish: {fr: Kédjénou de poulet, en: Chicken kedjenou}, alternatives: [ci-riz-blanc, ci-igname-nature]}
art: {vessel: clay, plating: beside, base: couscous cream, sauce: chunky rust, toppings: [drumstick, aubergine cream, chilli]}
ingredients:
  - 1.2 kg chicken | en morceaux | in pieces
  - 4 tomato
  - 2 onion
  - 3 african_aubergine
  - 3 clove garlic
  - 20 g ginger
  - 1 scotch_bonnet optional
  - 2 bay_leaf
  - 600 g attieke for_starch
  - salt
steps:
  - fr: Émincez les oignons, coupez les tomates et les aubergines en dés, pilez l’ail avec le gingembre.
    en: Slice the onions, dice the tomatoes and aubergines, and pound the garlic with the ginger.
  - fr: Mélangez le tout avec le poulet dans une cocotte épaisse. Salez, ajoutez le laurier et le piment entier, sans aucun liquide.
    en: Toss it all with the chicken in a heavy pot. Season and add the bay leaves and whole Scotch bonnet, with no liquid at all.
  - fr: Fermez hermétiquement, avec du papier d’aluminium sous le couvercle, et cuisez 50 min à feu moyen-doux. Secouez souvent la cocotte sans l’ouvrir.
    en: Seal tightly, with foil under the lid, and cook for 50 min over medium-low heat. Shake the pot often without opening it.
  - fr: Pendant ce temps, humectez l’attiéké et passez-le 5 min à la vapeur, pour le servir à côté du poulet.
    en: Meanwhile, dampen the attiéké and steam it for 5 min, to serve beside the chicken.
    for_starch: true
  - fr: "Ouvrez : le poulet doit baigner dans sa sauce et rendre un jus clair à l’os."
    en: "Open the pot: the chicken should sit in its own sauce, its juices clear at the bone."
