title: {fr: Pastillas aux légumes, en: Vegetable pastillas}
aliases: [bastila bel khodra, بسطيلة بالخضر]
summary:
  fr: Petites pastillas de légumes râpés et de vermicelles, un dîner de ramadan plus léger que la grande.
  en: Small pastillas of grated vegetables and vermicelli, a lighter Ramadan dinner than the big one.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
occasions: [iftar]
keeps: 1
goes_with: [ma-salade-marocaine]
art: {vessel: plate, plating: pile, toppings: [bun gold, carrot, lime yellow], finish: herbs}
ingredients:
  - 12 brick_pastry
  - 120 g rice_vermicelli
  - 3 carrot | râpées | grated
  - 2 courgette | râpées | grated
  - 250 g cabbage | émincé fin | finely shredded
  - 1 onion | émincé | sliced
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1 tsp ground_ginger
  - 1 tsp cumin
  - 1 tsp harissa optional
  - 4 tbsp olive_oil
  - salt
steps:
  - fr: Faites sauter l’oignon, le chou et les carottes 8 min à feu vif dans la moitié de l’huile, puis les courgettes 4 min, jusqu’à ce que la poêle soit sèche.
    en: Stir-fry the onion, cabbage and carrots in half the oil over high heat for 8 min, then the courgettes for 4 min, until the pan is dry.
  - fr: Ajoutez gingembre, cumin, harissa, coriandre, sel et les vermicelles de riz ramollis 3 min à l’eau bouillante et bien égouttés. Laissez tiédir.
    en: Add the ginger, cumin, harissa, coriander, salt and the rice vermicelli, softened for 3 min in boiling water and well drained. Cool a little.
  - fr: Foncez un bol de feuilles de brick huilées, garnissez, rabattez et retournez sur une plaque. Recommencez pour chaque convive.
    en: Line a bowl with oiled brick pastry, fill, fold over and turn out on to a tray. Repeat for each person.
  - fr: Cuisez 22 min au four préchauffé à 200 °C, jusqu’à ce que les pastillas craquent sous le doigt.
    en: Bake in a preheated oven at 200 °C for 22 min, until the pastillas crackle when pressed.
