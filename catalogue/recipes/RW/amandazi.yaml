title: {fr: Amandazi, en: Amandazi}
aliases: [irindazi]
summary:
  fr: Gros beignets ronds à la levure, à peine sucrés, que l’on achète à la boutique pour le thé ou la bouillie.
  en: Big round yeast doughnuts, barely sweet, bought at the corner shop to go with tea or porridge.
type: snack
meals: [breakfast]
servings: 6
minutes: 120
frequency: sometimes
keeps: 2
freezes: true
goes_with: [rw-icyayi, rw-igikoma]
art: {vessel: basket, plating: pile, toppings: [fritter caramel]}
ingredients:
  - 400 g wheat_flour
  - 50 g sugar
  - 1.5 tsp dried_yeast
  - 0.5 tsp salt
  - 240 ml water | tiède | lukewarm
  - 25 g margarine
  - 800 ml vegetable_oil for_frying
steps:
  - fr: Pétrissez 8 min la farine, le sucre, la levure, le sel, l’eau et la margarine. Couvrez et laissez doubler 1 h.
    en: Knead the flour, sugar, yeast, salt, water and margarine for 8 min. Cover and let it double for 1 h.
  - fr: Détachez des morceaux qui tiennent dans le creux de la main, boulez-les et laissez-les regonfler 20 min sur un plateau fariné.
    en: Pull off pieces that fit in the hollow of your hand, round them and let them puff again for 20 min on a floured tray.
  - fr: "Faites-les frire dans l’huile à 165 °C, 7 min par fournée, en les retournant souvent. Ouvrez-en un : la mie doit être sèche."
    en: "Fry them in the oil at 165 °C for 7 min per batch, turning often. Break one open: the crumb should be dry."
