title: {fr: Pastilla aux fruits de mer, en: Seafood pastilla}
aliases: [pastilla au poisson, bastila del hout, بسطيلة الحوت]
summary:
  fr: La pastilla salée et relevée des mariages, garnie de crevettes, de calamars, de poisson et de vermicelles.
  en: The savoury, spicy wedding pastilla, filled with prawns, squid, fish and vermicelli.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 115
festive: true
frequency: rare
occasions: [ceremony]
keeps: 1
art: {vessel: plate, plating: pool, base: pie gold, toppings: [prawn, lime yellow], finish: herbs}
ingredients:
  - 12 brick_pastry
  - 500 g prawns
  - 400 g squid | en petits anneaux | in small rings
  - 400 g white_fish_fillet
  - 150 g rice_vermicelli
  - 15 g dried_mushrooms | noirs | black
  - 1 bunch fresh_coriander | hachée | chopped
  - 4 clove garlic | écrasé | crushed
  - 2 tsp paprika
  - 2 tsp cumin
  - 2 tsp harissa optional
  - 1 lemon
  - 80 g butter | fondu | melted
  - 50 g hard_cheese | râpé | grated
  - salt
steps:
  - fr: Faites tremper les champignons 20 min dans l’eau chaude et émincez-les. Décortiquez les crevettes. Ébouillantez les vermicelles de riz 2 min, égouttez-les et coupez-les aux ciseaux.
    en: Soak the mushrooms in hot water for 20 min and shred them. Peel the prawns. Scald the rice vermicelli for 2 min, drain and snip with scissors.
  - fr: Mêlez coriandre, ail, paprika, cumin, harissa, jus de citron et sel. Avec la moitié de ce mélange et un peu de beurre, poêlez les calamars 5 min, puis le poisson et les crevettes 3 min. Égouttez en gardant le jus.
    en: Mix the coriander, garlic, paprika, cumin, harissa, lemon juice and salt. With half of this and a little butter, fry the squid for 5 min, then the fish and prawns for 3 min. Drain, keeping the juices.
  - fr: Cuisez champignons et vermicelles 5 min dans ce jus avec le reste du mélange, jusqu’à absorption. Ajoutez les calamars, les crevettes et le poisson émietté, et laissez refroidir.
    en: Cook the mushrooms and vermicelli in those juices with the remaining mixture for 5 min, until the liquid is absorbed. Add the squid, prawns and flaked fish, and leave to cool.
  - fr: Chemisez un moule de feuilles de brick beurrées qui se chevauchent, garnissez, repliez et fermez avec les dernières feuilles.
    en: Line a tin with overlapping buttered brick pastry sheets, fill, fold over and close with the last sheets.
  - fr: Enfournez 25 min à 190 °C (four préchauffé), parsemez de fromage et laissez-le fondre encore 5 min.
    en: Bake in a preheated oven at 190 °C for 25 min, scatter with the cheese and let it melt for 5 min more.
