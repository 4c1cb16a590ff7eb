title: {fr: Madd au sucre et au piment, en: Madd with sugar and chilli}
aliases: [maad, made]
summary:
  fr: Le fruit acide de Casamance assaisonné dans sa coque, que l’on suce graine par graine de mai à août.
  en: Casamance’s sour fruit seasoned in its own shell, sucked seed by seed from May to August.
type: snack
servings: 4
minutes: 15
frequency: sometimes
keeps: 0
art: {vessel: calabash, plating: pile, toppings: [fruit_cubes orange], finish: spice}
ingredients:
  - 4 saba_fruit
  - 4 tbsp sugar
  - 2 pinch chilli_powder optional
  - 2 pinch salt
steps:
  - fr: Décalottez chaque madd et décollez les graines charnues à la petite cuillère, sans les sortir.
    en: Slice the top off each saba fruit and loosen the fleshy seeds with a teaspoon, leaving them inside.
  - fr: Répartissez le sucre, le sel, le piment et quelques gouttes d’eau dans les coques, puis touillez jusqu’à former un sirop.
    en: Share the sugar, salt, chilli and a few drops of water among the shells, then stir until a syrup forms.
  - fr: Attendez 5 min. Sucez la pulpe et recrachez les noyaux.
    en: Wait 5 min. Suck off the pulp and spit out the stones.
