title: {fr: Dékou dessi, en: Dékou dessi}
aliases: [sauce graine togolaise]
summary:
  fr: Sauce de noix de palme au poulet fumé, relevée d’afiti et de basilic, pour l’akoumé du dimanche.
  en: Palm nut sauce with smoked chicken, lifted with afiti and basil, for the Sunday akoumé.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 3
freezes: true
starch: {side: tg-akoume-nature, dish: {fr: Dékou dessi, en: Dékou dessi}, alternatives: [ng-pounded-yam, ci-riz-blanc]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: smooth orange red, toppings: [drumstick brown, leaves]}
ingredients:
  - 380 g palm_nut_pulp
  - 600 g smoked_chicken | en morceaux | in pieces
  - 1 tbsp soumbala | afiti | afiti
  - 1 onion
  - 15 g ginger
  - 1 scotch_bonnet optional
  - 4 sprig scent_leaf
  - 320 g maize_flour for_starch
  - 950 ml water | pour la sauce | for the sauce
  - 1.2 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Faites bouillir 15 min la pulpe de noix de palme dans l’eau de la sauce.
    en: Boil the palm nut pulp for 15 min in the water for the sauce.
  - fr: Ajoutez le poulet fumé et le soumbala écrasé avec l’oignon, le gingembre et le piment. Salez et laissez réduire 35 min.
    en: Add the smoked chicken and the locust beans ground with the onion, ginger and Scotch bonnet. Season and reduce for 35 min.
  - fr: Pendant ce temps, fouettez la farine de maïs dans son eau et cuisez cet akoumé 18 min en le battant. Moulez-le pour le servir avec la sauce.
    en: Meanwhile, whisk the maize flour into its water and cook this akoumé for 18 min, beating it. Mould it to serve with the sauce.
    for_starch: true
  - fr: Parfumez la sauce de basilic africain 2 min avant de servir.
    en: Add the scent leaf to the sauce 2 min before serving.
