title: {fr: Œufs durs au cumin, en: Boiled eggs with cumin}
aliases: [bid mslouq, بيض مسلوق]
summary:
  fr: Des œufs encore tièdes, poudrés de sel et de cumin, posés près du bol de harira.
  en: Eggs still warm, dusted with salt and cumin and set beside the bowl of harira.
type: starter
servings: 4
minutes: 18
frequency: everyday
occasions: [iftar, suhoor]
keeps: 2
art: {vessel: plate, plating: pile, toppings: [egg], finish: spice}
ingredients:
  - 4 egg
  - 1 tsp cumin
  - salt
steps:
  - fr: Descendez les œufs à la cuillère dans une casserole d’eau bouillante et comptez 10 min à petits bouillons.
    en: Spoon the eggs down into a pan of boiling water and allow 10 min at a gentle bubble.
  - fr: Plongez-les 2 min dans l’eau froide, puis roulez-les sur la table pour fendiller la coquille et écalez-les.
    en: Stand them in cold water for 2 min, then roll them on the table to craze the shells and peel them.
  - fr: Coupez-les en deux et saupoudrez les jaunes de cumin et de sel.
    en: Halve them and sprinkle the yolks with the cumin and salt.
