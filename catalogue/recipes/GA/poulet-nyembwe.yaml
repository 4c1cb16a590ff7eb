title: {fr: Poulet nyembwe, en: Nyembwe chicken}
aliases: [gnemboué, poulet fumé au nyembwè]
summary:
  fr: Poulet fumé dans le jus de noix de palme pilées, le plat national gabonais, de toutes les cérémonies.
  en: Smoked chicken in the juice of pounded palm nuts, Gabon’s national dish, served at every ceremony.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 125
festive: true
frequency: everyday
occasions: [ceremony, christmas]
keeps: 3
freezes: true
starch: {side: cm-plantains-verts-bouillis, dish: {fr: Poulet nyembwe, en: Nyembwe chicken}, alternatives: [cm-baton-de-manioc, ci-riz-blanc, cm-ntouba]}
art: {vessel: clay, plating: beside, base: tubers yellow, sauce: smooth orange red, toppings: [drumstick brown]}
ingredients:
  - 1.2 kg smoked_chicken
  - 1 kg palm_nuts
  - 2 onion
  - 3 clove garlic
  - 40 g sorrel_leaves
  - 1 scotch_bonnet optional
  - 1.2 l water | chaude | hot
  - 6 green_plantain for_starch
  - salt
steps:
  - fr: Faites bouillir les noix de palme 35 min, puis pilez-les pour décoller la pulpe sans briser les noyaux.
    en: Boil the palm nuts for 35 min, then pound them to loosen the pulp without cracking the kernels.
  - fr: Malaxez avec l’eau chaude, pressez les fibres et filtrez ce jus dans une marmite.
    en: Knead with the hot water, squeeze out the fibres and strain this juice into a pot.
  - fr: Découpez le poulet fumé, ébouillantez-le 5 min et ajoutez-le au jus avec les oignons et l’ail hachés et le piment.
    en: Joint the smoked chicken, scald it for 5 min and add it to the juice with the chopped onions and garlic and the Scotch bonnet.
  - fr: Laissez réduire 45 min sans couvercle, jusqu’à ce que la viande soit cuite à cœur et la sauce veloutée.
    en: Reduce uncovered for 45 min, until the meat is cooked through and the sauce velvety.
  - fr: Pendant ce temps, cuisez les plantains pelés 30 min dans de l’eau bouillante, pour les servir avec le poulet.
    en: Meanwhile, cook the peeled plantains in boiling water for 30 min, to serve with the chicken.
    for_starch: true
  - fr: Faites fondre l’oseille 5 min dans le nyembwe et salez.
    en: Melt the sorrel into the nyembwe for 5 min and season.
