title: {fr: Shimbra asa, en: Shimbra asa}
aliases: [yeshimbra asa wat, shimbra assa]
summary:
  fr: Petits « poissons » de farine de pois chiche dans une sauce rouge, le plat de fête du carême.
  en: Little chickpea-flour “fish” in a red sauce, the feast dish of Lent.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: sometimes
keeps: 3
starch: {side: et-injera-achetee, dish: {fr: Shimbra asa, en: Shimbra asa}, alternatives: [et-injera]}
art: {vessel: enamel, plating: beside, base: flatbread, sauce: onion crimson, toppings: [diamond gold]}
ingredients:
  - 180 g chickpea_flour
  - 4 tbsp vegetable_oil
  - 700 ml water
  - 3 red_onion | hachés fin | finely chopped
  - 2 tbsp berbere
  - 4 clove garlic | pilé | crushed
  - 1 pinch cardamom | moulue | ground
  - 6 injera for_starch
  - 0.5 tsp salt | pour la pâte | for the dough
  - salt
steps:
  - fr: Pétrissez la farine de pois chiche avec le sel mesuré, le quart de l’huile et juste assez d’eau pour une pâte dure.
    en: Knead the chickpea flour with the measured salt, a quarter of the oil and just enough water for a stiff dough.
  - fr: Abaissez-la à l’épaisseur d’un crayon et découpez de petits losanges. Grillez-les à sec 12 min à feu moyen, en les retournant.
    en: Roll it pencil-thick and cut small diamonds. Toast them in a dry pan over medium heat for 12 min, turning them.
  - fr: Faites compoter les oignons 15 min dans le reste de l’huile, puis 5 min avec le berbéré et l’ail.
    en: Stew the onions in the remaining oil for 15 min, then for 5 min with the berbere and garlic.
  - fr: Versez le reste de l’eau, salez et pochez-y les losanges 20 min sans trop remuer, jusqu’à ce qu’ils soient tendres à cœur.
    en: Add the remaining water, season and poach the diamonds for 20 min with little stirring, until tender right through.
  - fr: Parfumez de cardamome.
    en: Flavour with the cardamom.
  - fr: Servez sur les injeras.
    en: Serve on the injera.
    for_starch: true
