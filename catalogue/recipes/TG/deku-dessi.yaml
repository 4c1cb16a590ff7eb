title: {fr: Dékou dessi, en: Dékou dessi}
aliases: [sauce graine togolaise]
summary:
  fr: Sauce de noix de palme au poulet fumé, relevée d’afiti et de basilic, pour l’akoumé du dimanche.
  en: Palm nut sauce with smoked chicken, lifted with afiti and basil, for the Sunday akoumé.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
art: {vessel: calabash, plating: beside, base: ball white, sauce: smooth orange red, toppings: [drumstick brown, leaves]}
ingredients:
  - 380 g palm_nut_pulp
  - 600 g smoked_chicken | en morceaux | in pieces
  - 1 tbsp soumbala | afiti | afiti
  - 1 onion
  - 15 g ginger
  - 1 scotch_bonnet
  - 4 sprig scent_leaf
  - 320 g maize_flour
  - 2.1 l water
  - salt
steps:
  - fr: Faites bouillir 15 min la pulpe de noix de palme dans un peu moins de la moitié de l’eau.
    en: Boil the palm nut pulp for 15 min in a little under half the water.
  - fr: Ajoutez le poulet fumé et le soumbala écrasé avec l’oignon, le gingembre et le piment. Salez et laissez réduire 35 min.
    en: Add the smoked chicken and the locust beans ground with the onion, ginger and Scotch bonnet. Season and reduce for 35 min.
  - fr: Pendant ce temps, fouettez la farine de maïs dans l’eau restante et cuisez cet akoumé 18 min en le battant.
    en: Meanwhile, whisk the maize flour into the remaining water and cook this akoumé for 18 min, beating it.
  - fr: Parfumez la sauce de basilic africain 2 min avant de la verser près de la pâte.
    en: Add the scent leaf to the sauce 2 min before pouring it next to the paste.
