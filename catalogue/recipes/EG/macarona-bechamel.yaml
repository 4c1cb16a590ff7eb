title: {fr: Macarona béchamel, en: Macarona bechamel}
aliases: [makarona bel bashamel, مكرونة بشاميل]
summary:
  fr: Haut gratin de pâtes et de viande sous une béchamel épaisse, coupé en cubes à tous les repas de famille.
  en: A tall pasta and mince bake under thick white sauce, cut into blocks at every family gathering.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 90
festive: true
frequency: everyday
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [eg-salata-baladi]
art: {vessel: enamel, plating: pool, base: bake gold, toppings: []}
ingredients:
  - 450 g macaroni
  - 450 g minced_beef
  - 1 onion | haché | chopped
  - 2 tbsp tomato_paste
  - 2 tsp baharat
  - 80 g butter
  - 90 g wheat_flour
  - 1.2 l milk
  - 1 egg
  - salt
steps:
  - fr: Faites rissoler le bœuf haché avec l’oignon 10 min, puis 5 min avec le concentré de tomate, le baharat, du sel et un fond d’eau.
    en: Brown the minced beef with the onion for 10 min, then for 5 min with the tomato purée, baharat, salt and a splash of water.
  - fr: Pendant ce temps, cuisez les macaronis 8 min, en les gardant fermes.
    en: Meanwhile, boil the macaroni for 8 min, keeping it firm.
  - fr: Faites mousser le beurre et la farine, versez le lait en fouettant et laissez épaissir 8 min. Salez et mêlez-en un tiers aux pâtes.
    en: Foam the butter and flour, whisk in the milk and thicken for 8 min. Season and stir a third into the pasta.
  - fr: Dans un plat profond, glissez la viande entre deux couches de pâtes. Couvrez du reste de sauce battu avec l’œuf.
    en: In a deep dish, sandwich the meat between two layers of pasta. Cover with the remaining sauce beaten with the egg.
  - fr: Gratinez 40 min au four préchauffé à 190 °C et laissez figer 15 min avant de trancher.
    en: Bake in a preheated oven at 190 °C for 40 min and let it set for 15 min before slicing.
