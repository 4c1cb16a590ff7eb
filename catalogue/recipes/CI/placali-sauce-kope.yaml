title: {fr: Placali sauce kopè, en: Placali with kopè okra sauce}
aliases: [placali sauce gombo, sauce kopê, plakali]
summary:
  fr: Pâte de manioc acidulée et sauce de gombo frais très filante au kplo, vendue dès le matin.
  en: Tangy cassava paste and a very stretchy fresh okra sauce with cow skin, sold from early morning.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-placali-nature, dish: {fr: Sauce kopè, en: Kopè okra sauce}, alternatives: [ci-riz-blanc, ci-foutou-banane-nature]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: okra green red, toppings: [crab, smoked_fish, chilli]}
ingredients:
  - 700 g cassava_dough for_starch
  - 400 g okra
  - 200 g cow_skin | nettoyée, en carrés | cleaned and cut into squares
  - 1 crab optional | nettoyé et coupé en quatre | cleaned and quartered
  - 150 g smoked_fish | sans arêtes | boned
  - 1 onion | haché | chopped
  - 2 tomato | écrasées | crushed
  - 15 g guedj | adjuevan | adjuevan
  - 1 scotch_bonnet optional
  - 1 pinch potash
  - 3 tbsp palm_oil
  - 800 ml water | pour la sauce | for the sauce
  - 800 ml water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Cuisez la peau de bœuf, l’oignon, les tomates et le poisson fermenté rincé 40 min à couvert dans l’eau de la sauce, peu salée. Ajoutez le crabe et le poisson fumé et poursuivez la cuisson 15 min.
    en: Cook the cow skin, onion, tomatoes and rinsed fermented fish, covered, in the water for the sauce with a little salt for 40 min. Add the crab and smoked fish and cook for 15 min more.
  - fr: Pendant ce temps, faites bouillir les gombos tranchés, le piment et la potasse 10 min dans un fond de bouillon, puis écrasez-les grossièrement.
    en: Meanwhile, boil the sliced okra, Scotch bonnet and potash in a little of the broth for 10 min, then crush roughly.
  - fr: Versez les gombos et l’huile de palme dans la marmite. Laissez frémir 5 min sans couvercle pour que la sauce file.
    en: Tip the okra and palm oil into the pot. Simmer for 5 min with no lid so that the sauce stays stretchy.
  - fr: Délayez la pâte de manioc dans son eau, passez au tamis au-dessus d’une casserole et jetez les fibres. Tournez 15 min à feu moyen, jusqu’à obtenir un placali épais et translucide.
    en: Mix the cassava dough with its water, sieve it into a pan and discard the fibres. Stir over medium heat for 15 min, until the placali is thick and translucent.
    for_starch: true
  - fr: Roulez le placali en boules dans un bol mouillé et nappez de sauce.
    en: Roll the placali into balls in a wet bowl and ladle the sauce over.
    for_starch: true
