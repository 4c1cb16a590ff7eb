title: {fr: Tajine malsouka, en: Tajine malsouka}
aliases: [tajine malsouqa, طاجين ملسوقة]
summary:
  fr: Tourte d’œufs, d’agneau et de haricots entre des feuilles de brick, servie aux repas de mariage.
  en: A pie of eggs, lamb and beans between leaves of brick pastry, served at wedding meals.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 105
festive: true
frequency: sometimes
occasions: [ceremony, iftar]
keeps: 2
goes_with: [tn-slata-mechouia]
art: {vessel: enamel, plating: pool, base: pie gold, toppings: [lime yellow]}
ingredients:
  - 12 brick_pastry
  - 450 g boneless_lamb | en petits dés | finely diced
  - 1 tin tinned_white_beans | égouttés | drained
  - 1 onion | haché | chopped
  - 7 egg
  - 120 g hard_cheese | râpé | grated
  - 1 pinch saffron
  - 0.5 tsp cinnamon
  - 55 g butter | fondu | melted
  - 300 ml water
  - 0.75 tsp salt
steps:
  - fr: Cuisez l’agneau 45 min avec l’oignon, le safran, la cannelle, l’eau, le sel et un peu du beurre. Ajoutez les haricots, laissez le jus s’évaporer et faites tiédir.
    en: Cook the lamb for 45 min with the onion, saffron, cinnamon, water, salt and a little of the butter. Add the beans, let the liquid evaporate and cool slightly.
  - fr: Incorporez le fromage, puis les œufs un à un.
    en: Stir in the cheese, then the eggs one at a time.
  - fr: Superposez la moitié des feuilles de brick beurrées dans un moule, bords relevés. Versez la garniture et couvrez des autres feuilles.
    en: Layer half the buttered brick pastry sheets in a tin, edges standing up. Pour in the filling and cover with the other sheets.
  - fr: Cuisez 35 min au four préchauffé à 180 °C, jusqu’à ce qu’un couteau ressorte propre, et découpez en losanges.
    en: Bake in a preheated oven at 180 °C for 35 min, until a knife comes out clean, and cut into diamonds.
