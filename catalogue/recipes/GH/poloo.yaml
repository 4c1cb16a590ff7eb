title: {fr: Poloo, en: Poloo}
aliases: [polo, fried coconut biscuit]
summary:
  fr: Plaques de pâte à la noix de coco, frites et fermes, une friandise de cour d’école.
  en: Firm fried slabs of coconut dough, a schoolyard treat.
type: snack
servings: 8
minutes: 45
frequency: sometimes
keeps: 5
art: {vessel: enamel, plating: pile, toppings: [diamond gold, coconut]}
ingredients:
  - 280 g wheat_flour
  - 100 g desiccated_coconut
  - 70 g sugar
  - 180 ml water
  - 1 pinch salt
  - 500 ml vegetable_oil for_frying
steps:
  - fr: Laissez la noix de coco râpée boire l’eau 10 min avec le sucre et le sel.
    en: Let the desiccated coconut soak in the water for 10 min with the sugar and salt.
  - fr: Ajoutez la farine, pétrissez brièvement et étalez sur l’épaisseur d’un biscuit.
    en: Add the flour, knead briefly and roll out as thick as a biscuit.
  - fr: Coupez de grands losanges, piquez-les et faites-les frire 5 min par fournée dans l’huile à 165 °C, jusqu’à obtenir un blond soutenu. Égouttez bien.
    en: Cut large diamonds, prick them and fry in the oil at 165 °C for 5 min per batch, to a deep gold. Drain well.
