title: {fr: Assiette sept couleurs, en: Seven colours}
aliases: [Sunday kos, several colours]
summary:
  fr: Poulet rôti entouré de riz jaune, de betterave, de courge et de chou, le déjeuner dominical des townships.
  en: Roast chicken ringed with yellow rice, beetroot, squash and slaw, the township Sunday lunch.
type: main
meals: [lunch]
servings: 6
minutes: 85
festive: true
frequency: everyday
occasions: [christmas, ceremony]
keeps: 1
goes_with: [za-gemere, za-malva-pudding]
art: {vessel: plate, plating: crown, base: rice yellow, toppings: [drumstick, fruit_cubes purple, pumpkin, cabbage]}
ingredients:
  - 1.4 kg chicken | en morceaux | in pieces
  - 1 tbsp paprika
  - 400 g parboiled_rice
  - 1 tsp turmeric
  - 3 beetroot
  - 2 tbsp vinegar
  - 700 g butternut
  - 400 g chard
  - 300 g cabbage
  - 2 carrot
  - 4 tbsp mayonnaise
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Frottez le poulet de paprika, de sel et de la moitié de l’huile et rôtissez-le 50 min au four préchauffé à 200 °C, jusqu’à ce que son jus coule clair.
    en: Rub the chicken with the paprika, salt and half the oil and roast in a preheated oven at 200 °C for 50 min, until its juices run clear.
  - fr: Pendant ce temps, faites bouillir les betteraves 40 min, pelez-les, râpez-les et arrosez-les de vinaigre.
    en: Meanwhile, boil the beetroot for 40 min, then peel, grate and sprinkle with the vinegar.
  - fr: Pendant ce temps, cuisez 20 min le riz à l’eau avec le curcuma et, à côté, la courge butternut en cubes, que vous écraserez.
    en: Meanwhile, boil the rice with the turmeric for 20 min and, beside it, the cubed butternut squash, which you then mash.
  - fr: Faites tomber les blettes ciselées 8 min dans le reste d’huile. Râpez le chou et les carottes et enrobez-les de mayonnaise.
    en: Wilt the shredded chard in the remaining oil for 8 min. Grate the cabbage and carrots and coat them in the mayonnaise.
  - fr: Dressez chaque couleur à part autour du poulet.
    en: Give each colour its own place around the chicken.
