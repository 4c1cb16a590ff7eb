title: {fr: Mapakiwa, en: Mapakiwa}
summary:
  fr: Petits pains rapides, entre scone et brioche, vendus le matin sous les parasols.
  en: Quick buns, halfway between scone and roll, sold under umbrellas in the morning.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 35
art: {vessel: enamel, plating: pile, toppings: [bun gold]}
ingredients:
  - 360 g wheat_flour
  - 1 tbsp baking_powder
  - 40 g sugar
  - 50 g margarine
  - 220 ml milk
  - salt
steps:
  - fr: Émiettez la margarine dans la farine mêlée de levure chimique, de sucre et de sel.
    en: Crumble the margarine into the flour mixed with the baking powder, sugar and salt.
  - fr: Rassemblez avec presque tout le lait, formez des boules et aplatissez-les un peu sur une plaque.
    en: Bring together with nearly all the milk, shape into balls and flatten them a little on a tray.
  - fr: Mouillez le dessus du reste de lait et cuisez 20 min à 200 °C, jusqu’à ce qu’ils soient blonds et craquelés.
    en: Wet the tops with the last of the milk and bake at 200 °C for 20 min, until golden and cracked.
