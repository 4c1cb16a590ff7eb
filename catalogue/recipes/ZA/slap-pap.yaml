title: {fr: Slap pap, en: Soft mieliepap}
aliases: [mieliepap, slappap, iphalishi]
summary:
  fr: Bouillie coulante de maïs blanc, avec un puits de beurre et du sucre, avant l’école.
  en: Runny white maize porridge with a well of butter and sugar, before school.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: porridge white, toppings: [butter], finish: sugar}
ingredients:
  - 190 g maize_flour
  - 1.1 l water
  - 25 g butter
  - 3 tbsp sugar
  - 250 ml milk
  - 0.5 tsp salt
steps:
  - fr: Délayez la farine de maïs dans une partie de l’eau froide et faites bouillir l’autre avec le sel.
    en: Mix the maize flour with some of the cold water and boil the rest with the salt.
  - fr: Réunissez les deux au fouet, couvrez à cause des éclaboussures et laissez 20 min à feu doux.
    en: Whisk the two together, cover against the spitting and leave over low heat for 20 min.
  - fr: Enfoncez un peu de beurre au centre de chaque bol, couvrez de sucre et versez le lait tout autour.
    en: Sink a little butter in the centre of each bowl, cover with the sugar and pour the milk all round.
