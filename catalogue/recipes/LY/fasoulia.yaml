title: {fr: Fasoulia libyenne, en: Libyan bean stew}
aliases: [tbeikhet fasoulia, fasolia, طبيخة فاصوليا]
summary:
  fr: Haricots blancs et agneau dans une sauce au carvi, le déjeuner des petits restaurants d’ouvriers.
  en: White beans and lamb in a caraway sauce, the lunch of small workers’ restaurants.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Fasoulia libyenne, en: Libyan bean stew}, alternatives: [ci-riz-blanc, dz-baguette]}
advance:
  hours: 10
  fr: Laissez les haricots blancs se réhydrater dans une grande quantité d’eau.
  en: Leave the white beans to rehydrate in a large amount of water.
art: {vessel: enamel, plating: beside, base: loaf, sauce: beans red, toppings: [meat, chilli green]}
ingredients:
  - 240 g white_beans
  - 500 g lamb
  - 1 onion | haché | chopped
  - 3 tbsp tomato_paste
  - 1 tsp turmeric
  - 0.5 tsp chilli_powder optional
  - 4 clove garlic | écrasé | crushed
  - 1.5 tsp caraway | moulu | ground
  - 2 tbsp olive_oil
  - 1.2 l water
  - 250 g round_bread for_starch
  - salt
steps:
  - fr: Changez l’eau des haricots et faites-les bouillir à gros bouillons 10 min, puis égouttez-les.
    en: Change the beans’ water and boil them hard for 10 min, then drain them.
  - fr: Faites revenir l’agneau et l’oignon 8 min dans l’huile avec le curcuma, le piment et le concentré de tomate.
    en: Fry the lamb and onion in the oil for 8 min with the turmeric, chilli powder and tomato purée.
  - fr: Ajoutez haricots et eau et laissez 1 h 20 à couvert, jusqu’à ce que viande et grains soient également tendres.
    en: Add the beans and water and leave covered for 1 h 20, until meat and beans are equally tender.
  - fr: Assaisonnez d’ail, de carvi et de sel, et faites bouillir encore 5 min.
    en: Season with the garlic, caraway and salt, and boil for 5 min more.
  - fr: Pendant ce temps, coupez le pain qui accompagnera chaque assiette.
    en: Meanwhile, cut the bread to go with each plate.
    for_starch: true
