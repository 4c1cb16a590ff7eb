title: {fr: Torchi de navets, en: Quick turnip pickle}
aliases: [torchi left, ترشي لفت]
summary:
  fr: Lamelles de navet cru au citron et à la harissa, croquées à côté du couscous en hiver.
  en: Slivers of raw turnip with lemon and harissa, crunched beside couscous in winter.
type: side
servings: 4
minutes: 70
frequency: sometimes
keeps: 4
art: {vessel: clay, plating: pile, toppings: [chips beige, lime yellow], finish: spice}
ingredients:
  - 3 turnip | jeunes | young
  - 1 lemon
  - 0.5 orange
  - 1 tsp harissa optional
  - 0.5 tsp caraway | moulu | ground
  - salt
steps:
  - fr: Pelez les navets, émincez-les en demi-lunes transparentes, salez et laissez dégorger 20 min.
    en: Peel the turnips, shave into see-through half-moons, salt them and leave to drain for 20 min.
  - fr: Mêlez les jus du citron et de l’orange, qui imitent la bigarade, à la harissa et au carvi.
    en: Mix the lemon and orange juices, which mimic bitter orange, with the harissa and caraway.
  - fr: Essorez les navets et faites-les macérer 40 min dans ce jus.
    en: Squeeze the turnips and steep them in this juice for 40 min.
