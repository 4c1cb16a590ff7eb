title: {fr: Zobo, en: Zobo}
aliases: [zoborodo]
summary:
  fr: Hibiscus bouilli avec de l’ananas, du gingembre et du girofle, vendu bien froid aux heures chaudes.
  en: Hibiscus boiled with pineapple, ginger and cloves, sold well chilled in the heat of the day.
type: drink
servings: 8
minutes: 190
frequency: everyday
occasions: [iftar, ceremony]
keeps: 3
freezes: true
art: {vessel: glass, plating: pool, sauce: clear crimson, toppings: [orange, fruit_cubes yellow]}
ingredients:
  - 80 g dried_hibiscus
  - 0.5 pineapple
  - 50 g ginger
  - 1 tsp cloves
  - 100 g sugar
  - 1 orange
  - 2.2 l water
steps:
  - fr: Rincez l’hibiscus. Brossez et pelez l’ananas, puis faites bouillir ses épluchures 25 min dans l’eau avec les fleurs, le gingembre écrasé et les clous de girofle.
    en: Rinse the hibiscus. Scrub and peel the pineapple, then boil its peel in the water for 25 min with the flowers, bruised ginger and cloves.
  - fr: Ajoutez le sucre et la chair d’ananas mixée, laissez tiédir et passez dans un linge fin.
    en: Add the sugar and the blended pineapple flesh, leave to cool and pass through fine cloth.
  - fr: Réfrigérez 2 h avec l’orange en tranches.
    en: Refrigerate for 2 h with the sliced orange.
