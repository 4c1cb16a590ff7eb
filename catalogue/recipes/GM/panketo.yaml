title: {fr: Panketo, en: Panketo}
aliases: [panket, Gambian pancakes]
summary:
  fr: Les « pancakes » gambiens sont des boules frites et moelleuses, distribuées en aumône le vendredi et aux baptêmes.
  en: Gambian “pancakes” are soft fried balls, given out as charity on Fridays and at naming ceremonies.
type: snack
meals: [breakfast]
servings: 6
minutes: 50
frequency: sometimes
occasions: [friday, ceremony, iftar]
keeps: 1
goes_with: [sn-kinkeliba]
art: {vessel: enamel, plating: pile, toppings: [fritter gold]}
ingredients:
  - 2 egg
  - 90 g sugar
  - 220 ml soured_milk
  - 300 g wheat_flour
  - 2 tsp baking_powder
  - 2 pinch nutmeg
  - 650 ml vegetable_oil for_frying
steps:
  - fr: Battez à la main les œufs, le sucre et le lait caillé, puis la farine, la levure chimique et la muscade, jusqu’à obtenir une pâte collante qui s’étire.
    en: Beat the eggs, sugar and soured milk by hand, then the flour, baking powder and nutmeg, to a sticky batter that stretches.
  - fr: Après 15 min de repos, prenez-en une poignée et faites sortir des boules entre le pouce et l’index, au ras de l’huile à 170 °C.
    en: After a 15 min rest, take a handful and squeeze balls out between thumb and forefinger, close above the oil at 170 °C.
  - fr: "Laissez-les frire 5 min par fournée : elles se retournent seules en dorant. Égouttez dans une passoire."
    en: Let them fry for 5 min per batch; they roll over by themselves as they brown. Drain in a colander.
