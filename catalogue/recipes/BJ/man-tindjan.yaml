title: {fr: Man tindjan, en: Man tindjan}
aliases: [mantindjan, sauce légumes béninoise]
summary:
  fr: La riche sauce de feuilles du Zou, garnie de crabe, de poisson fumé et de fromage peul, pour recevoir.
  en: The rich leaf sauce of the Zou region, filled with crab, smoked fish and Fulani cheese, for guests.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 70
festive: true
frequency: everyday
occasions: [ceremony]
keeps: 2
starch: {side: bj-pate-de-mais, dish: {fr: Man tindjan, en: Man tindjan}, alternatives: [bj-akassa-nature, ci-riz-blanc, bj-telibo-nature]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy dark_green red, toppings: [crab, cheese, smoked_fish]}
ingredients:
  - 750 g gboma_leaves
  - 500 g crab optional | nettoyés | cleaned
  - 200 g smoked_fish | sans arêtes | boned
  - 200 g wagashi | en cubes | cubed
  - 80 g egusi | moulues | ground
  - 4 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 1 tbsp soumbala | afitin | afitin
  - 5 tbsp palm_oil
  - 480 g maize_flour for_starch
  - salt
steps:
  - fr: Émincez les feuilles de gboma, faites-les bouillir 12 min et essorez-les entre vos mains.
    en: Shred the gboma leaves, boil them for 12 min and wring them out in your hands.
  - fr: Dorez le wagashi 4 min dans l’huile de palme et réservez-le. Dans la même huile, faites revenir 10 min le soumbala avec les tomates, l’oignon et le piment écrasés.
    en: Brown the wagashi in the palm oil for 4 min and set aside. In the same oil, fry the locust beans with the crushed tomatoes, onion and Scotch bonnet for 10 min.
  - fr: Ajoutez les crabes, le poisson fumé, un fond d’eau et l’égousi humecté, en boulettes. Couvrez et laissez cuire 15 min.
    en: Add the crab, smoked fish, a splash of water and the egusi, dampened and rolled into pellets. Cook, covered, for 15 min.
  - fr: Mêlez-y les feuilles et le wagashi, salez et laissez 12 min à feu doux ; la sauce doit être serrée.
    en: Fold in the leaves and wagashi, season and leave over low heat for 12 min; the sauce should be dense.
  - fr: Pendant ce temps, mesurez deux volumes d’eau pour un de farine de maïs. Délayez-y le quart de la farine et faites bouillir, puis ajoutez le reste et tournez 12 min. Servez cette pâte avec la sauce.
    en: Meanwhile, measure two volumes of water for one of maize flour. Mix in a quarter of the flour and bring to the boil, then add the rest and stir for 12 min. Serve this dough with the sauce.
    for_starch: true
