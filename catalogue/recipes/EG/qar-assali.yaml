title: {fr: Qar assali, en: Qar asali}
aliases: [ar’ asaly, gratin de potiron sucré, قرع عسلي]
summary:
  fr: Potiron confit sous une béchamel sucrée faite de son jus, le dessert d’automne du Delta.
  en: Candied pumpkin under a sweet white sauce made from its juice, the Delta’s autumn pudding.
type: dessert
servings: 8
minutes: 80
frequency: sometimes
keeps: 3
art: {vessel: clay, plating: pool, base: bake orange, toppings: [pumpkin, raisin]}
ingredients:
  - 1.3 kg pumpkin | en cubes | cubed
  - 180 g sugar
  - 50 g raisins optional
  - 50 g ghee
  - 60 g wheat_flour
  - 450 ml milk
  - 1 egg
steps:
  - fr: Étuvez le potiron avec le sucre 25 min à feu doux, à couvert. Égouttez-le en gardant le sirop.
    en: Stew the pumpkin with the sugar over low heat for 25 min, covered. Drain, keeping the syrup.
  - fr: Écrasez-le dans un plat avec les raisins secs.
    en: Mash it into a dish with the raisins.
  - fr: Faites blondir la farine dans le ghee, mouillez du lait et du sirop et épaississez 6 min. Hors du feu, battez-y l’œuf.
    en: Lightly brown the flour in the ghee, add the milk and syrup and thicken for 6 min. Off the heat, beat in the egg.
  - fr: Étalez sur le potiron et faites gratiner 30 min au four préchauffé à 200 °C.
    en: Spread over the pumpkin and bake in a preheated oven at 200 °C for 30 min, until patched with brown.
