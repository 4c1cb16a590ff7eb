title: {fr: Rock buns, en: Ghana rock buns}
aliases: [rock bun]
summary:
  fr: Petits gâteaux bosselés et friables, achetés à la récréation ou avant de monter dans le tro-tro.
  en: Craggy, crumbly little cakes, bought at break time or before boarding the tro-tro.
type: snack
meals: [breakfast]
servings: 8
minutes: 35
frequency: sometimes
keeps: 4
freezes: true
art: {vessel: basket, plating: pile, toppings: [bun gold, raisin]}
ingredients:
  - 350 g wheat_flour
  - 120 g margarine
  - 90 g sugar
  - 1 sachet baking_powder
  - 1 tsp nutmeg
  - 50 g raisins
  - 1 egg
  - 80 ml milk
steps:
  - fr: Effritez la margarine dans la farine avec la levure chimique et la muscade. Ajoutez le sucre et les raisins secs.
    en: Crumble the margarine into the flour with the baking powder and nutmeg. Add the sugar and raisins.
  - fr: Liez à la fourchette avec l’œuf et le lait, sans lisser.
    en: Bind with the egg and milk using a fork, without smoothing.
  - fr: Déposez des tas irréguliers sur une plaque et cuisez 20 min au four préchauffé à 185 °C, jusqu’à ce que les pointes dorent.
    en: Drop rough heaps on a tray and bake in a preheated oven at 185 °C for 20 min, until the peaks brown.
