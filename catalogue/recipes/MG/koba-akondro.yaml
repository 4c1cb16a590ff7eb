title: {fr: Koba akondro, en: Koba akondro}
aliases: [koba]
summary:
  fr: Gâteau de banane, de riz et d’arachide cuit dans sa feuille, vendu aux arrêts de taxi-brousse.
  en: A banana, rice and peanut cake cooked in its leaf, sold wherever bush taxis stop.
type: dessert
servings: 8
minutes: 100
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: leaf, plating: pile, toppings: [parcel, square caramel, peanut]}
ingredients:
  - 6 banana | très mûres | very ripe
  - 220 g rice_flour
  - 70 g brown_sugar
  - 120 g roasted_peanuts | concassées | crushed
  - 0.5 vanilla_pod
  - 3 banana_leaf
steps:
  - fr: Écrasez les bananes avec le sucre roux et les graines de la vanille, puis ajoutez la farine de riz.
    en: Mash the bananas with the brown sugar and the seeds of the vanilla pod, then add the rice flour.
  - fr: Assouplissez les feuilles de bananier dans l’eau bouillante. Sur chaque rectangle, étalez de la pâte, semez des arachides et recouvrez de pâte.
    en: Make the banana leaves supple in boiling water. On each rectangle spread some batter, scatter with peanuts and cover with more batter.
  - fr: Pliez, ficelez et cuisez 50 min à la vapeur.
    en: Fold, tie and steam for 50 min.
  - fr: Laissez raffermir 30 min avant d’ouvrir et de trancher.
    en: Let them firm up for 30 min before opening and slicing.
