title: {fr: Nguiriki na soussou, en: Nguiriki na soussou}
summary:
  fr: Une sauce gluante au poisson fumé, liée ici à l’amande de mangue sauvage et mangée avec le gozo.
  en: A slippery smoked fish sauce, thickened here with wild mango kernel and eaten with gozo.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 2
freezes: true
starch: {side: cf-gozo, dish: {fr: Nguiriki na soussou, en: Nguiriki na soussou}, alternatives: [cd-chikwangue]}
art: {vessel: calabash, plating: beside, base: ball cream, sauce: smooth brown, toppings: [smoked_fish]}
ingredients:
  - 60 g ogbono | moulu | ground
  - 280 g smoked_catfish | sans arêtes | boned
  - 1 onion
  - 2 clove garlic
  - 2 bird_chilli optional
  - 1 tbsp palm_oil
  - 800 ml water | pour la sauce | for the sauce
  - 340 g cassava_flour for_starch
  - 800 ml water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Lavez le silure fumé et faites-le bouillir 15 min dans l’eau de la sauce avec l’oignon, l’ail et les piments pilés.
    en: Wash the smoked catfish and boil it for 15 min in the water for the sauce with the pounded onion, garlic and chillies.
  - fr: Faites fondre l’ogbono 2 min dans l’huile de palme à feu doux et raclez le tout dans la marmite.
    en: Melt the ogbono in the palm oil for 2 min on low and scrape it all into the pot.
  - fr: Salez et remuez 12 min à petits bouillons, sans couvrir, jusqu’à ce que la sauce s’étire sous la louche.
    en: Season and stir for 12 min at a gentle boil, lid off, until the sauce trails from the ladle.
  - fr: Pendant ce temps, brassez la farine de manioc 8 min dans son eau bouillante pour obtenir un gozo sans grumeaux.
    en: Meanwhile, churn the cassava flour in its boiling water for 8 min to make a gozo free of lumps.
    for_starch: true
