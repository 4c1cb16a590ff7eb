title: {fr: Wali maharage, en: Wali maharage}
aliases: [maharage ya nazi, wali na maharage]
summary:
  fr: Riz blanc et haricots au coco, le déjeuner que servent toutes les cantinières de Dar es Salaam.
  en: White rice and coconut beans, the lunch served by every street cook in Dar es Salaam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
occasions: [suhoor]
keeps: 3
freezes: true
goes_with: [ke-terere]
starch: {side: tz-wali-mweupe, dish: {fr: Haricots au coco, en: Coconut beans}, alternatives: [ke-ugali, tz-wali-wa-nazi, ke-chapati-nature]}
advance:
  hours: 8
  fr: Triez les haricots rouges et mettez-les à tremper la veille.
  en: Sort the kidney beans and put them to soak the night before.
art: {vessel: clay, plating: beside, base: rice, sauce: beans rust cream, toppings: [carrot]}
ingredients:
  - 220 g kidney_beans
  - 1 onion | haché | chopped
  - 1 carrot | râpée | grated
  - 1 tbsp vegetable_oil
  - 1 tomato | râpée | grated
  - 250 ml coconut_milk
  - 280 g rice for_starch
  - salt
steps:
  - fr: Rincez les haricots, couvrez-les d’eau fraîche et faites-les bouillir à gros bouillons 10 min, puis 50 min à feu doux, jusqu’à ce qu’ils soient fondants.
    en: Rinse the beans, cover with fresh water and boil them hard for 10 min, then over low heat for 50 min, until meltingly soft.
  - fr: Faites revenir l’oignon, la carotte et la tomate dans l’huile 6 min et ajoutez les haricots avec une louche de leur eau.
    en: Fry the onion, carrot and tomato in the oil for 6 min and add the beans with a ladle of their water.
  - fr: Versez le lait de coco, salez et laissez épaissir 18 min à découvert.
    en: Pour in the coconut milk, season and let it thicken, uncovered, for 18 min.
  - fr: Pendant ce temps, cuisez le riz dans deux fois son volume d’eau salée jusqu’à absorption, puis séchez-le 8 min à couvert sur une toute petite flamme.
    en: Meanwhile, cook the rice in twice its volume of salted water until absorbed, then dry it, covered, over a tiny flame for 8 min.
    for_starch: true
