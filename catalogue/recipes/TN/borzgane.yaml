title: {fr: Borzgane du Kef, en: Borzgane}
aliases: [borzguen, bourzguene, برزقان]
summary:
  fr: Couscous blanc au lait, aux dattes et à l’agneau au romarin, avec lequel Le Kef fête le mois de mai.
  en: White couscous with milk, dates and rosemary lamb, with which El Kef celebrates May.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 165
festive: true
frequency: regional
keeps: 2
goes_with: [ma-lben]
art: {vessel: clay, plating: crown, base: couscous cream, toppings: [meat, date, almond]}
ingredients:
  - 480 g couscous | fin | fine
  - 1 kg lamb
  - 8 sprig rosemary
  - 500 ml milk
  - 80 g butter
  - 60 g sugar
  - 60 g almonds | grillées | toasted
  - 40 g walnuts
  - 18 dates
  - 1 tsp black_pepper
  - salt
steps:
  - fr: Frottez l’agneau de sel et de poivre et cuisez-le 1 h 40 à la vapeur, à couvert, sur le romarin, jusqu’à ce qu’il soit fondant. Complétez l’eau en cours de cuisson, puis gardez la viande au chaud.
    en: Rub the lamb with salt and the pepper and steam it, covered, on the rosemary for 1 h 40, until meltingly soft. Top up the water as it cooks, then keep the meat hot.
  - fr: Sur la même eau, passez le couscous mouillé 30 min à la vapeur en l’égrenant à mi-cuisson.
    en: Over the same water, steam the wetted couscous for 30 min, loosening it halfway.
  - fr: Pendant ce temps, chauffez le lait avec le beurre, le sucre et une louche du jus tombé dans la marmite, jusqu’au frémissement.
    en: Meanwhile, bring the milk to a simmer with the butter, sugar and a ladle of the juices that have dripped into the pot.
  - fr: Versez sur la graine et laissez boire 10 min. Couvrez d’amandes et de noix concassées, des dattes et de la viande.
    en: Pour over the grains and let them soak for 10 min. Cover with the crushed almonds and walnuts, the dates and the meat.
