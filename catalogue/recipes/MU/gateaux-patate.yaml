title: {fr: Gâteaux patate, en: Sweet potato cakes}
aliases: [gato patat]
summary:
  fr: Demi-lunes de patate douce fourrées de coco, distribuées aux voisins pour Divali.
  en: Sweet potato half-moons filled with coconut, handed to the neighbours at Divali.
type: dessert
servings: 8
minutes: 75
festive: true
frequency: sometimes
keeps: 2
art: {vessel: leaf, plating: pile, toppings: [turnover caramel, coconut]}
ingredients:
  - 500 g sweet_potato | à chair blanche | white-fleshed
  - 150 g wheat_flour
  - 90 g desiccated_coconut
  - 90 g sugar
  - 0.5 tsp cardamom | moulue | ground
  - 500 ml vegetable_oil for_frying
steps:
  - fr: Faites bouillir les patates douces 25 min, pelez-les, écrasez-les et laissez refroidir avant d’y pétrir la farine.
    en: Boil the sweet potatoes for 25 min, peel, mash and cool before kneading in the flour.
  - fr: Humectez la noix de coco et mêlez-la au sucre et à la cardamome.
    en: Dampen the coconut and mix with the sugar and cardamom.
  - fr: Abaissez la pâte à 4 mm, taillez des ronds de 7 cm, garnissez et fermez soigneusement.
    en: Roll the dough to 4 mm, cut 7 cm rounds, fill and close carefully.
  - fr: Dorez 4 min par fournée dans l’huile à 170 °C et laissez tiédir, car le cœur brûle.
    en: Brown in the oil at 170 °C for 4 min per batch and cool a little, as the centre scalds.
