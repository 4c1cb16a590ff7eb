title: {fr: Borzgane du Kef, en: Borzgane}
aliases: [borzguen, bourzguene]
summary:
  fr: Couscous blanc au lait, aux dattes et à l’agneau au romarin, avec lequel Le Kef fête le mois de mai.
  en: White couscous with milk, dates and rosemary lamb, with which El Kef celebrates May.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 150
festive: true
art: {vessel: clay, plating: crown, base: couscous cream, toppings: [meat, date, almond]}
ingredients:
  - 480 g couscous | fin | fine
  - 1 kg lamb
  - 8 sprig rosemary
  - 2 onion | émincés | sliced
  - 500 ml milk
  - 2 tbsp smen
  - 2 tbsp sugar
  - 60 g almonds | grillées | toasted
  - 40 g walnuts
  - 18 dates
  - 1 tsp black_pepper
  - salt
steps:
  - fr: Frottez l’agneau de sel et de poivre et cuisez-le 1 h 40 à la vapeur, à couvert, sur le romarin, jusqu’à ce qu’il soit fondant. Gardez-le au chaud.
    en: Rub the lamb with salt and the pepper and steam it, covered, on the rosemary for 1 h 40, until meltingly soft. Keep it hot.
  - fr: Sur la même eau, passez le couscous mouillé 30 min à la vapeur en l’égrenant à mi-temps.
    en: Over the same water, steam the wetted couscous for 30 min, loosening it halfway.
  - fr: Pendant ce temps, fondez les oignons 15 min dans le smen, ajoutez le lait et le sucre et faites frémir.
    en: Meanwhile, soften the onions in the smen for 15 min, add the milk and sugar and bring to a simmer.
  - fr: Versez sur la graine et laissez boire 10 min. Couvrez d’amandes et de noix concassées, des dattes et de la viande.
    en: Pour over the grains and let them drink for 10 min. Cover with the crushed almonds and walnuts, the dates and the meat.
