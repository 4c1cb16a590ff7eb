title: {fr: Likhobe, en: Likhobe}
aliases: [likhobe tsa koro]
summary:
  fr: Grains entiers de blé et haricots longuement bouillis, le déjeuner nourrissant des hauts plateaux.
  en: Whole wheat grains and beans boiled long and slow, the sustaining lunch of the highlands.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
keeps: 3
freezes: true
advance:
  hours: 10
  fr: Laissez le blé en grains et les haricots blancs passer la nuit dans l’eau.
  en: Leave the wheat berries and white beans in water overnight.
art: {vessel: enamel, plating: pool, base: beans tan, toppings: [beans cream]}
ingredients:
  - 260 g wheat_berries
  - 200 g white_beans
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Jetez l’eau de trempage, remplacez-la largement et tenez le blé et les haricots 15 min à forte ébullition.
    en: Throw out the soaking water, replace it generously and keep the wheat and beans at a hard boil for 15 min.
  - fr: Couvrez et laissez mijoter 1 h 25, en rajoutant de l’eau chaude dès que les grains affleurent.
    en: Cover and simmer for 1 h 25, topping up with hot water whenever the grains show.
  - fr: Salez, ajoutez l’huile et faites sécher 10 min à découvert. Le blé reste élastique, les haricots farineux.
    en: Season, add the oil and dry off uncovered for 10 min. The wheat stays chewy, the beans floury.
