title: {fr: Mchicha wa karanga, en: Mchicha wa karanga}
aliases: [mchicha]
summary:
  fr: Amarante à l’arachide pilée et au coco, un dîner doux et vite prêt.
  en: Amaranth greens with pounded peanuts and coconut, a mild dinner that is soon ready.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Mchicha wa karanga, en: Mchicha wa karanga}, alternatives: [ke-ugali]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green cream, toppings: [peanut]}
ingredients:
  - 300 g rice for_starch
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 1 tbsp vegetable_oil
  - 650 g amaranth_leaves | ciselées | shredded
  - 60 g peanut_flour
  - 200 ml coconut_milk
  - salt
steps:
  - fr: Cuisez l’oignon et les tomates 6 min dans l’huile, puis faites-y tomber les feuilles d’amarante.
    en: Cook the onion and tomatoes in the oil for 6 min, then wilt the amaranth leaves in them.
  - fr: Délayez la poudre d’arachide dans le lait de coco, versez, salez et remuez 8 min, jusqu’à ce que le goût cru disparaisse.
    en: Mix the ground peanuts into the coconut milk, pour in, season and stir for 8 min, until the raw taste has gone.
  - fr: Pendant ce temps, lavez le riz et laissez-le gonfler 17 min à petit feu dans deux fois son volume d’eau salée, sans soulever le couvercle.
    en: Meanwhile, wash the rice and let it swell over low heat for 17 min in twice its volume of salted water, without lifting the lid.
    for_starch: true
