title: {fr: Maïs frais aux haricots, en: Fresh maize with beans}
aliases: [intete, ibigori n’ibiharage]
summary:
  fr: Grains de maïs tout juste récoltés, cuits avec les haricots puis revenus au poireau.
  en: Newly harvested maize kernels, cooked with the beans and then fried with leek.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
freezes: true
same_as: bf-mais-haricot
advance:
  hours: 8
  fr: Laissez les haricots rouges reprendre de l’eau pendant une nuit.
  en: Leave the kidney beans to soak up water for a night.
art: {vessel: bowl, plating: pool, base: beans rust, toppings: [corn]}
ingredients:
  - 250 g kidney_beans
  - 5 corn_cob
  - 3 tbsp palm_oil
  - 1 leek | émincé | sliced
  - salt
steps:
  - fr: Rincez les haricots et faites-les bouillir à gros bouillons 10 min dans beaucoup d’eau, puis 30 min plus doucement.
    en: Rinse the beans and boil them fast in plenty of water for 10 min, then simmer for 30 min.
  - fr: Égrenez les épis de maïs au pouce, ajoutez les grains à la marmite et cuisez 35 min, jusqu’à ce que tout soit tendre. Égouttez.
    en: Thumb the kernels off the corn cobs, add them to the pot and cook for 35 min, until everything is tender. Drain.
  - fr: Faites dorer le poireau 5 min dans l’huile de palme, versez le maïs et les haricots, salez et faites sauter 6 min.
    en: Brown the leek in the palm oil for 5 min, tip in the maize and beans, add salt and toss for 6 min.
