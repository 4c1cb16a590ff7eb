title: {fr: Adalou, en: Adalou}
aliases: [adalu]
summary:
  fr: Haricots et maïs frais mijotés ensemble à l’huile rouge, un plat des familles yoruba et goun du Sud-Est.
  en: Beans and fresh maize stewed together in red oil, a dish of Yoruba and Gun families in the south-east.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: enamel, plating: pool, base: beans rust, toppings: [corn]}
ingredients:
  - 260 g black_eyed_peas
  - 4 corn_cob
  - 4 tbsp palm_oil
  - 1 onion | émincé | sliced
  - 2 tomato | écrasées | crushed
  - 0.5 tsp chilli_powder optional
  - 1.4 l water
  - salt
steps:
  - fr: Faites bouillir le niébé trié dans l’eau, 10 min à grand feu, puis 20 min à feu moyen.
    en: Boil the picked-over beans in the water, 10 min on a high flame and then 20 min on medium.
  - fr: Détachez au couteau les grains des épis de maïs, ajoutez-les et cuisez 25 min, jusqu’à ce que les haricots fondent.
    en: Slice the kernels off the corn cobs, add them and cook for 25 min, until the beans are melting.
  - fr: Pendant ce temps, faites revenir l’oignon, les tomates et le piment 8 min dans l’huile de palme.
    en: Meanwhile, fry the onion, tomatoes and chilli powder for 8 min in the hot palm oil.
  - fr: Versez dans la marmite, salez et remuez 10 min à feu doux, jusqu’à ce que le jus lie les grains.
    en: Pour into the pot, season and stir for 10 min on low, until the liquid binds everything.
