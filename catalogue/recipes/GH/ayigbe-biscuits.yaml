title: {fr: Biscuits d’Agbozume, en: Agbozume biscuits}
aliases: [ayigbe biscuit]
summary:
  fr: Biscuits pâles et cassants de fécule de manioc et de coco, vendus sur la route d’Aflao.
  en: Pale, brittle biscuits of cassava starch and coconut, sold along the Aflao road.
type: snack
servings: 8
minutes: 45
frequency: regional
keeps: 7
art: {vessel: basket, plating: pile, toppings: [biscuit cream, coconut]}
ingredients:
  - 300 g cassava_starch
  - 150 ml coconut_milk
  - 70 g sugar
  - 1 pinch salt
steps:
  - fr: Faites fondre le sucre et le sel dans le lait de coco tiède.
    en: Dissolve the sugar and salt in the lukewarm coconut milk.
  - fr: Versez peu à peu sur la fécule de manioc, en vous arrêtant dès que la pâte se modèle.
    en: Pour gradually onto the cassava starch, stopping as soon as the dough can be moulded.
  - fr: Pressez de minces ovales sur une plaque chemisée et marquez-les à la fourchette.
    en: Press thin ovals onto a lined tray and mark them with a fork.
  - fr: "Cuisez 22 min au four préchauffé à 165 °C : ils doivent sécher sans colorer."
    en: "Bake in a preheated oven at 165 °C for 22 min: they should dry without colouring."
