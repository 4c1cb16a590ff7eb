title: {fr: Assida aux noisettes, en: Hazelnut assida}
aliases: [assida boufriwa, عصيدة بوفريوة]
summary:
  fr: Crème de noisettes sous une crème blanche, échangée entre voisins dans des bols décorés pour le Mouled.
  en: Hazelnut cream under white custard, swapped between neighbours in decorated bowls at Mawlid.
type: dessert
servings: 8
minutes: 165
festive: true
frequency: sometimes
keeps: 2
art: {vessel: bowl, plating: pool, sauce: creamy cream, toppings: [peanut brown, almond green]}
ingredients:
  - 200 g hazelnuts
  - 1.4 l milk
  - 90 g wheat_flour
  - 190 g sugar
  - 40 g cornflour
  - 1 egg
  - 1 tbsp rose_water
  - 40 g pistachios optional | moulues | ground
steps:
  - fr: Grillez les noisettes 10 min au four préchauffé à 180 °C, frottez-les pour les peler et broyez-les en pâte.
    en: Roast the hazelnuts in a preheated oven at 180 °C for 10 min, rub off the skins and grind to a paste.
  - fr: Délayez la farine avec les deux tiers du lait et du sucre. Faites épaissir 12 min à feu doux en remuant, incorporez la pâte de noisettes et versez dans des bols.
    en: Blend the flour with two thirds of the milk and sugar. Thicken over low heat for 12 min, stirring, then mix in the hazelnut paste and pour into bowls.
  - fr: Fouettez le reste du lait et du sucre avec la fécule et l’œuf, portez à ébullition en 7 min, parfumez d’eau de rose et nappez-en la première couche.
    en: Whisk the remaining milk and sugar with the cornflour and egg, bring to the boil over 7 min, add the rose water and spoon over the first layer.
  - fr: Réfrigérez 2 h, puis dessinez des motifs avec les pistaches.
    en: Chill for 2 h, then draw patterns with the pistachios.
