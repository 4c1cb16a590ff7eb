title: {fr: Faratas, en: Faratas}
aliases: [roti, farata nature]
summary:
  fr: Galettes pliées et dorées sur le tawa, que l’on déchire pour ramasser un cari.
  en: Folded flatbreads browned on the tawa, torn up to gather a curry.
type: side
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
art: {vessel: basket, plating: pool, base: chapati}
ingredients:
  - 340 g wheat_flour
  - 0.5 tsp salt
  - 210 ml water | bien chaude | hot
  - 3 tbsp vegetable_oil
steps:
  - fr: Versez l’eau sur la farine et le sel, rassemblez, puis travaillez 5 min à la main. Laissez 20 min sous un bol.
    en: Pour the water onto the flour and salt, bring together, then work by hand for 5 min. Leave under a bowl for 20 min.
  - fr: Faites deux boules par personne. Étalez chacune, badigeonnez d’huile, rabattez les bords en carré et étalez de nouveau, finement.
    en: Make two balls for each person. Roll each one out, brush with oil, fold in the edges to a square and roll thin again.
  - fr: Cuisez 1 min par face sur une plaque brûlante, avec une goutte d’huile, et froissez-les dans un torchon pour ouvrir les feuillets.
    en: Cook for 1 min a side on a scorching griddle, with a drop of oil, and scrunch them in a tea towel to open the layers.
