title: {fr: Kabato sauce dah, en: Kabato with sorrel sauce}
aliases: [cabato, sauce dah, sauce da]
summary:
  fr: Pâte de maïs du Nord et sauce d’arachide acidulée par les feuilles de dah, le dîner de Korhogo et d’Odienné.
  en: Northern maize paste with a peanut sauce sharpened by dah leaves, dinner in Korhogo and Odienné.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: regional
keeps: 2
freezes: true
starch: {side: ci-kabato-nature, dish: {fr: Sauce dah, en: Sorrel and peanut sauce}, alternatives: [ci-riz-blanc]}
art: {vessel: calabash, plating: beside, base: ball cream, sauce: leafy khaki orange, toppings: [smoked_fish, chilli]}
ingredients:
  - 350 g maize_flour for_starch
  - 200 g sorrel_leaves | feuilles de dah | dah leaves
  - 100 g peanut_paste
  - 200 g smoked_fish | sans arêtes | boned
  - 1 onion | haché | chopped
  - 2 tomato | écrasées | crushed
  - 1 tsp chilli_powder optional
  - 700 ml water | pour la sauce | for the sauce
  - 1.4 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Délayez la pâte d’arachide dans l’eau de la sauce et faites-la mijoter 20 min, en remuant, avec l’oignon, les tomates et le piment.
    en: Stir the peanut paste into the water for the sauce and simmer for 20 min, stirring, with the onion, tomatoes and chilli powder.
  - fr: Ébouillantez l’oseille 3 min à part et pressez-la. Ajoutez-la à la sauce avec le poisson fumé et du sel ; laissez mijoter 25 min.
    en: Scald the sorrel separately for 3 min and squeeze it. Add it to the sauce with the smoked fish and salt; simmer for 25 min.
  - fr: Pendant ce temps, mélangez un tiers de la farine de maïs à son eau, froide, dans une autre marmite, et portez à ébullition en fouettant.
    en: Meanwhile, mix a third of the maize flour into its water, cold, in another pot and bring to the boil, whisking.
    for_starch: true
  - fr: Versez le reste de farine en pluie dans cette bouillie et battez 12 min à feu doux. Moulez le kabato à la louche et servez-le avec la sauce.
    en: Sprinkle the rest of the flour into this porridge and beat for 12 min on low. Shape the kabato with a ladle and serve with the sauce.
    for_starch: true
