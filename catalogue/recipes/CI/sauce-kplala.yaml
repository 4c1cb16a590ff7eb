title: {fr: Sauce kplala, en: Kplala sauce}
aliases: [kplala, kwlala, placali kplala]
summary:
  fr: Feuilles de corète glissantes cuites dans un jus de graine, compagnes habituelles du placali.
  en: Slippery jute leaves cooked in palm nut juice, the usual partner of placali.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-placali-nature, dish: {fr: Sauce kplala, en: Kplala sauce}, alternatives: [ci-riz-blanc, ci-kabato-nature]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: leafy dark_green red, toppings: [smoked_fish, mushroom, chilli]}
ingredients:
  - 350 g jute_leaves
  - 250 g palm_nut_pulp
  - 250 g smoked_fish | sans arêtes | boned
  - 15 g dried_mushrooms
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional
  - 1 pinch potash
  - 700 g cassava_dough for_starch
  - 750 ml water | pour la sauce | for the sauce
  - 750 ml water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Diluez la pulpe de noix de palme dans l’eau de la sauce. Faites bouillir 30 min avec l’oignon, le poisson fumé, les champignons bien rincés et du sel.
    en: Thin the palm nut pulp with the water for the sauce. Boil for 30 min with the onion, smoked fish, well-rinsed mushrooms and salt.
  - fr: Pendant ce temps, cuisez la corète et le piment 10 min dans un fond d’eau avec la potasse, puis pilez-les légèrement.
    en: Meanwhile, cook the jute leaves and Scotch bonnet with the potash in a splash of water for 10 min, then pound lightly.
  - fr: Incorporez les feuilles à la sauce et laissez-la frémir 8 min, marmite ouverte.
    en: Fold the leaves into the sauce and let it bubble gently for 8 min in the open pot.
  - fr: Délayez la pâte de manioc dans son eau, passez au tamis au-dessus d’une casserole et jetez les fibres.
    en: Mix the cassava dough with its water, sieve it into a pan and discard the fibres.
    for_starch: true
  - fr: "Tournez 15 min à feu moyen : le placali est cuit quand il n’a plus de trace blanche. Servez-le en boules, avec la sauce."
    en: "Stir over medium heat for 15 min: the placali is done when no white streak remains. Serve it in balls, with the sauce."
    for_starch: true
