title: {fr: Bananes flambées, en: Flambéed bananas}
summary:
  fr: Bananes douces caramélisées à l’orange et flambées, un dessert des vieux restaurants d’Abidjan.
  en: Sweet bananas caramelised with orange and set alight, a dessert of Abidjan’s older restaurants.
type: dessert
servings: 4
minutes: 15
art: {vessel: skillet, plating: pile, toppings: [whole_plantain caramel, orange], finish: syrup}
ingredients:
  - 4 banana | fermes | firm
  - 25 g butter
  - 3 tbsp brown_sugar
  - 1 orange
  - 3 tbsp rum
steps:
  - fr: Dorez les bananes pelées et fendues 2 min par face dans le beurre mousseux.
    en: Brown the peeled, split bananas in the foaming butter for 2 min a side.
  - fr: Poudrez de sucre roux, pressez l’orange dessus et laissez réduire 3 min en sirop.
    en: Sprinkle with the brown sugar, squeeze the orange over and reduce to a syrup for 3 min.
  - fr: Éteignez le feu et la hotte, versez le rhum depuis un verre et enflammez à bout de bras. Servez quand la flamme retombe.
    en: Turn off the heat and the extractor, pour in the rum from a glass and light it at arm’s length. Serve when the flame dies.
