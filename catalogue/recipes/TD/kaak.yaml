title: {fr: Gâteaux secs de l’Aïd, en: Chadian Eid biscuits}
aliases: [kak, cakes de l’Aïd]
summary:
  fr: Biscuits striés, ici parfumés à l’anis, l’un des nombreux « cakes » offerts aux visiteurs à la fin du ramadan.
  en: Ridged biscuits, flavoured here with aniseed, one of the many “cakes” offered to visitors at the end of Ramadan.
type: dessert
servings: 10
minutes: 70
festive: true
frequency: sometimes
occasions: [eid_fitr]
keeps: 7
freezes: true
art: {vessel: enamel, plating: pile, toppings: [roll gold]}
ingredients:
  - 450 g wheat_flour
  - 140 g sugar
  - 140 ml vegetable_oil
  - 2 egg
  - 3 tbsp milk
  - 2 tsp aniseed
  - 2 tsp baking_powder
steps:
  - fr: Battez les œufs, le sucre, l’huile et le lait avec l’anis écrasé.
    en: Beat the eggs, sugar, oil and milk with the crushed aniseed.
  - fr: Ajoutez la farine et la levure chimique, juste le temps de former une pâte qui ne colle pas.
    en: Add the flour and baking powder, mixing only until the dough is no longer sticky.
  - fr: Façonnez des bâtonnets longs comme un doigt et rayez-les à la fourchette.
    en: Shape finger-length sticks and ridge them with a fork.
  - fr: Cuisez 20 min au four préchauffé à 180 °C, jusqu’à ce que le dessous soit doré, et laissez durcir sur la plaque.
    en: Bake for 20 min in a preheated oven at 180 °C, until golden underneath, and let them harden on the tray.
