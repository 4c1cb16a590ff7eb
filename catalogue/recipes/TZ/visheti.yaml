title: {fr: Visheti, en: Visheti}
aliases: [vikokoto]
summary:
  fr: Petits bâtons croquants givrés de sucre, préparés par bocaux entiers pour l’Aïd.
  en: Crunchy little sticks frosted with sugar, made by the jarful for Eid.
type: dessert
servings: 8
minutes: 60
frequency: sometimes
occasions: [eid_fitr]
keeps: 7
art: {vessel: bowl, plating: pile, toppings: [twist cream], finish: sugar}
ingredients:
  - 300 g wheat_flour
  - 3 tbsp ghee
  - 200 ml water
  - 600 ml vegetable_oil for_frying
  - 150 g sugar
  - 0.5 tsp cardamom | moulue | ground
steps:
  - fr: Frottez la farine avec le ghee chaud, puis rassemblez avec les deux tiers de l’eau, sans pétrir.
    en: Rub the warm ghee into the flour, then bring together with two thirds of the water, without kneading.
  - fr: Roulez des bâtonnets gros comme le petit doigt et faites-les frire 8 min par fournée dans l’huile à 160 °C, jusqu’à ce qu’ils soient durs. Égouttez bien.
    en: Roll sticks the size of your little finger and fry in the oil at 160 °C for 8 min per batch, until hard. Drain well.
  - fr: Cuisez le sucre, la cardamome et l’eau restante 6 min, en sirop épais et mousseux.
    en: Cook the sugar, cardamom and remaining water for 6 min, to a thick, foaming syrup.
  - fr: Hors du feu, faites-y sauter les bâtonnets jusqu’à ce qu’il blanchisse et sèche sur eux.
    en: Off the heat, toss the sticks in it until it whitens and dries on them.
