title: {fr: Papa le moroho, en: Papa le moroho}
aliases: [papa ka moroho]
summary:
  fr: Pâte de maïs ferme et feuilles coupées très fin, le repas quotidien des Basotho.
  en: Stiff maize porridge with very finely cut greens, the daily meal of the Basotho.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
starch: {side: za-stywe-pap, dish: {fr: Moroho, en: Moroho}, alternatives: [bw-bogobe, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy green}
ingredients:
  - 360 g maize_flour for_starch
  - 950 ml water for_starch
  - 600 g kale | ou feuilles de colza | or rape leaves
  - 1 onion
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Serrez le chou kale en botte et émincez-le très finement. Hachez l’oignon.
    en: Grip the kale in a tight bundle and shave it into threads. Chop the onion.
  - fr: Cuisez le chou et l’oignon 12 min à couvert avec l’huile, du sel et un fond d’eau, puis découvrez pour que le jus s’évapore.
    en: Cook the kale and onion, covered, for 12 min with the oil, salt and a splash of water, then uncover so the liquid boils off.
  - fr: Pendant ce temps, versez la farine de maïs dans l’eau bouillante en tournant au bâton. Couvrez et laissez 22 min à petit feu, en la retournant de temps en temps.
    en: Meanwhile, pour the maize flour into the boiling water, stirring it with a stick. Cover and leave on a low flame for 22 min, folding it from time to time.
    for_starch: true
  - fr: Servez la papa en gros blocs, dont on pince des bouchées pour saisir le moroho.
    en: Serve the papa in big wedges, pinching off pieces to pick up the moroho.
    for_starch: true
