title: {fr: Carottes râpées à l’orange, en: Grated carrot and orange salad}
aliases: [khizou bel limoun, خيزو بالليمون]
summary:
  fr: Salade sucrée et juteuse à la fleur d’oranger, mangée à la cuillère entre deux plats riches.
  en: A sweet, juicy salad with orange blossom, eaten with a spoon between rich dishes.
type: starter
servings: 4
minutes: 45
frequency: sometimes
keeps: 1
art: {vessel: bowl, plating: pool, base: salad orange, toppings: [orange], finish: spice}
ingredients:
  - 5 carrot
  - 3 orange
  - 1 tbsp sugar
  - 1 tbsp orange_blossom_water
  - 2 pinch cinnamon
steps:
  - fr: Pelez les carottes et râpez-les sur la grille la plus fine.
    en: Peel the carrots and grate them on the finest side of the grater.
  - fr: Pressez les deux tiers des oranges et coupez la chair des autres en petits morceaux.
    en: Squeeze two thirds of the oranges and cut the flesh of the others into small pieces.
  - fr: Mélangez avec le sucre et la fleur d’oranger, réfrigérez 30 min et poudrez de cannelle.
    en: Mix with the sugar and orange blossom water, chill for 30 min and dust with the cinnamon.
