title: {fr: Difo dabo, en: Difo dabo}
aliases: [defo dabo]
summary:
  fr: Gros pain aux épices cuit dans des feuilles, que l’aîné de la maison tranche les matins de fête.
  en: A great spiced loaf baked in leaves, cut by the eldest of the house on holiday mornings.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 210
festive: true
frequency: sometimes
occasions: [christmas, easter, ceremony]
keeps: 4
freezes: true
goes_with: [et-buna]
art: {vessel: leaf, plating: pool, base: cake caramel}
ingredients:
  - 600 g wheat_flour
  - 1 sachet dried_yeast
  - 3 tbsp sugar
  - 1 tsp nigella
  - 0.5 tsp ajwain
  - 1.5 tsp salt
  - 450 ml water | tiède | lukewarm
  - 4 tbsp vegetable_oil
  - 2 banana_leaf
steps:
  - fr: Battez à la main la farine, la levure, le sucre, la nigelle, l’ajowan, le sel, l’eau et l’huile pendant 10 min ; la pâte reste collante.
    en: Beat the flour, yeast, sugar, nigella, ajwain, salt, water and oil by hand for 10 min; the dough stays sticky.
  - fr: Couvrez et laissez doubler 1 h 15.
    en: Cover and leave to double for 1 h 15.
  - fr: Chemisez un moule rond des feuilles de bananier lavées, versez-y la pâte, rabattez les feuilles et laissez remonter 30 min.
    en: Line a round tin with the washed banana leaves, pour in the dough, fold the leaves over and let it rise again for 30 min.
  - fr: Enfournez 55 min à 190 °C (four préchauffé), jusqu’à ce qu’une lame ressorte sèche. Laissez tiédir 20 min avant d’ôter les feuilles.
    en: Bake in a preheated oven at 190 °C for 55 min, until a blade comes out dry. Cool for 20 min before peeling off the leaves.
