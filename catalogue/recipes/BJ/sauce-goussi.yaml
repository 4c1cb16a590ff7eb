title: {fr: Sauce goussi, en: Goussi sauce}
summary:
  fr: Une sauce grumeleuse de graines de courge moulues au poisson fumé, servie avec la pâte ou l’igname pilée.
  en: A curdy sauce of ground melon seeds and smoked fish, served with maize dough or pounded yam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: bj-pate-de-mais, dish: {fr: Sauce goussi, en: Goussi sauce}, alternatives: [ng-pounded-yam, ci-riz-blanc, bj-akassa-nature]}
art: {vessel: clay, plating: beside, base: ball white, sauce: minced gold red, toppings: [smoked_fish]}
ingredients:
  - 140 g egusi | moulu | ground
  - 200 g smoked_fish | sans arêtes | boned
  - 4 tomato
  - 1 onion
  - 2 clove garlic
  - 2 green_chilli optional
  - 2 tbsp palm_oil
  - 500 ml water | pour la sauce | for the sauce
  - 320 g maize_flour for_starch
  - 1.1 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Écrasez les tomates, l’oignon et l’ail et faites-les frire 8 min dans l’huile de palme, à feu moyen.
    en: Crush the tomatoes, onion and garlic and fry them for 8 min in the palm oil on medium heat.
  - fr: Mouillez l’égousi d’un peu de l’eau de la sauce et laissez-le tomber par petits tas dans la marmite. Couvrez 5 min, le temps qu’il se raffermisse.
    en: Dampen the egusi with a little of the water for the sauce and drop it into the pot in small heaps. Cover for 5 min, while it firms up.
  - fr: Ajoutez le reste de cette eau, le poisson fumé, les piments entiers et du sel. Laissez mijoter 20 min, jusqu’à ce que l’huile ressorte.
    en: Add the rest of that water, the smoked fish, whole chillies and salt. Simmer for 20 min, until the oil reappears.
  - fr: Pendant ce temps, délayez la farine de maïs dans son eau et tournez-la 18 min sur le feu. Moulez cette pâte et servez-la avec le goussi.
    en: Meanwhile, mix the maize flour into its water and stir over the heat for 18 min. Shape it in a bowl and serve it with the goussi.
    for_starch: true
