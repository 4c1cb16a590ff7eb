title: {fr: Casse-croûte merguez, en: Merguez sandwich}
aliases: [كاسكروط مرقاز]
summary:
  fr: Merguez grillées, poivron et harissa dans une baguette, le dîner pris debout devant le gril.
  en: Grilled merguez, pepper and harissa in a baguette, supper eaten standing by the grill.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
goes_with: [ma-frites]
art: {vessel: board, plating: beside, base: baguette, toppings: [sausage rust, pepper green, onion]}
ingredients:
  - 8 merguez
  - 1.5 baguette
  - 2 green_pepper | en lanières | in strips
  - 1 onion | émincé | sliced
  - 2 tomato | en tranches | sliced
  - 2 tsp harissa optional
steps:
  - fr: Grillez les merguez 4 min dans une grande poêle sèche à feu moyen, sans les piquer.
    en: Sear the merguez in a large dry pan over medium heat for 4 min, without pricking them.
  - fr: Jetez poivrons et oignon dans la graisse rendue et poursuivez 8 min, jusqu’à ce que les saucisses soient cuites à cœur.
    en: Throw the peppers and onion into the rendered fat and go on for 8 min, until the sausages are cooked through.
  - fr: Ouvrez les tronçons de baguette et pressez-les 1 min dans la poêle, côté mie.
    en: Open lengths of baguette and press them crumb side down in the pan for 1 min.
  - fr: Garnissez de harissa, de tomate, de merguez et de légumes chauds.
    en: Fill with the harissa, tomato, merguez and hot vegetables.
