title: {fr: Ayib be gomen, en: Ayib be gomen}
aliases: [ayibe begomen]
summary:
  fr: Fromage frais pétri avec des feuilles de chou, compagnon des viandes pimentées chez les Gouragués.
  en: Fresh cheese worked with greens, the Gurage partner to fiery meat dishes.
type: side
servings: 4
minutes: 25
frequency: regional
keeps: 2
art: {vessel: clay, plating: pool, sauce: minced white, toppings: [leaves, cheese], finish: herbs}
ingredients:
  - 250 g kale
  - 300 g fresh_cheese | bien égoutté | well drained
  - 1 tbsp niter_kibbeh
  - 1 pinch mitmita optional
  - salt
steps:
  - fr: Cuisez le chou kale 12 min à gros bouillons. Refroidissez-le, essorez-le entre vos mains et hachez-le comme des herbes.
    en: Boil the kale fast for 12 min. Cool it, wring it out in your hands and chop it as fine as herbs.
  - fr: Faites tiédir le niter kibbeh avec le mitmita et du sel.
    en: Warm the niter kibbeh with the mitmita and salt.
  - fr: Émiettez le fromage frais sur les feuilles, arrosez et mélangez jusqu’à ce que le tout soit moucheté de vert.
    en: Crumble the fresh cheese over the leaves, pour this on and mix until flecked with green throughout.
