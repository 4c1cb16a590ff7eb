title: {fr: Ataya, en: Ataya}
aliases: [attaya, àttaaya, thé sénégalais]
summary:
  fr: Le thé vert en trois services, de plus en plus doux, qui fait durer l’après-déjeuner.
  en: Green tea in three rounds, each sweeter than the last, that stretches out the hour after lunch.
type: drink
servings: 4
minutes: 50
frequency: everyday
keeps: 0
goes_with: [sn-guerte-thiaf]
art: {vessel: cup, plating: pool, sauce: frothy caramel, toppings: [mint]}
ingredients:
  - 25 g green_tea
  - 750 ml water
  - 100 g sugar
  - 0.5 bunch mint
steps:
  - fr: Faites bouillir le thé vert 10 min à petit feu avec un tiers de l’eau. Ajoutez un quart du sucre.
    en: Boil the green tea on a low flame with a third of the water for 10 min. Add a quarter of the sugar.
  - fr: Versez de haut, d’un petit verre à l’autre, jusqu’à les remplir à moitié de mousse. Réchauffez le thé et servez ce premier tour, amer.
    en: Pour from a height between small glasses until they are half full of foam. Reheat the tea and serve this first, bitter round.
  - fr: Recommencez 10 min sur les mêmes feuilles avec un autre tiers de l’eau, la moitié de la menthe et un peu plus de sucre.
    en: Brew the same leaves for 10 min with another third of the water, half the mint and a little more sugar.
  - fr: Pour le dernier tour, faites frémir 8 min avec tout ce qui reste d’eau, de menthe et de sucre.
    en: For the last round, simmer for 8 min with all the remaining water, mint and sugar.
