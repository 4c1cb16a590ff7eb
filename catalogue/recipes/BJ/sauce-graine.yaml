title: {fr: Sauce graine au poisson fumé, en: Palm nut sauce with smoked fish}
aliases: [dékoun sounou]
summary:
  fr: La sauce de noix de palme du Sud, parfumée au tchayo, que l’on verse sur l’èba ou la pâte.
  en: The palm nut sauce of the south, perfumed with scent leaf and poured over eba or maize dough.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 2
freezes: true
starch: {side: ng-eba, dish: {fr: Sauce graine au poisson fumé, en: Palm nut sauce with smoked fish}, alternatives: [bj-pate-de-mais, bj-akassa-nature, ng-pounded-yam]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: smooth rust red, toppings: [smoked_fish, leaves]}
ingredients:
  - 350 g palm_nut_pulp
  - 280 g smoked_fish | sans arêtes | boned
  - 1 onion
  - 1 tomato
  - 1 tbsp ground_crayfish
  - 2 green_chilli optional
  - 5 sprig scent_leaf
  - 800 ml water | pour la sauce | for the sauce
  - 300 g gari for_starch
  - 650 ml water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Fouettez la pulpe de noix de palme dans l’eau de la sauce et laissez-la bouillir 20 min, marmite ouverte.
    en: Whisk the palm nut pulp into the water for the sauce and keep it boiling for 20 min in an open pot.
  - fr: Ajoutez l’oignon et la tomate moulus, la poudre de crevettes, le poisson fumé rincé, les piments et du sel. Faites réduire 25 min à feu moyen.
    en: Add the ground onion and tomato, the ground crayfish, rinsed smoked fish, chillies and salt. Cook down for 25 min on medium heat.
  - fr: Pendant ce temps, jetez le gari dans son eau bouillante, hors du feu, et écrasez-le à la spatule jusqu’à obtenir un èba lisse.
    en: Meanwhile, scatter the gari into its boiling water, off the heat, and press it with a paddle into a smooth eba.
    for_starch: true
  - fr: Quand la sauce se couvre d’huile rouge, effeuillez-y le basilic africain et laissez frémir 2 min.
    en: When red oil covers the sauce, pick in the scent leaf and simmer for 2 min.
