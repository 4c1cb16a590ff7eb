title: {fr: Petits cakes au lait caillé, en: Soured milk cakes}
aliases: [cake sénégalais]
summary:
  fr: Petits gâteaux bombés à la muscade, achetés dans les gares routières pour accompagner le café.
  en: Little domed nutmeg cakes, bought at bus stations to go with coffee.
type: snack
meals: [breakfast]
servings: 8
minutes: 40
frequency: sometimes
keeps: 4
freezes: true
goes_with: [sn-cafe-touba]
art: {vessel: basket, plating: pile, toppings: [bun gold, raisin]}
ingredients:
  - 3 egg
  - 140 g sugar
  - 150 ml soured_milk
  - 90 g butter | fondu | melted
  - 280 g wheat_flour
  - 1 sachet baking_powder
  - 2 pinch nutmeg
  - 40 g raisins optional
steps:
  - fr: Allumez le four à 190 °C. Battez les œufs et le sucre 4 min, jusqu’à ce qu’ils moussent.
    en: Set the oven to 190 °C. Beat the eggs and sugar for 4 min, until foamy.
  - fr: Ajoutez le lait caillé et le beurre, puis la farine, la levure chimique et la muscade.
    en: Add the soured milk and butter, then the flour, baking powder and nutmeg.
  - fr: Remplissez des caissettes aux deux tiers et semez les raisins secs dessus.
    en: Fill paper cases two thirds full and dot with the raisins.
  - fr: "Enfournez 20 min : les cakes doivent former une bosse et une lame en ressortir sèche."
    en: Bake for 20 min, until the cakes have a hump and a blade comes out dry.
