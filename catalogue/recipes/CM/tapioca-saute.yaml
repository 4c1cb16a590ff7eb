title: {fr: Tapioca sauté, en: Fried garri}
aliases: [gari sauté, jollof garri]
summary:
  fr: Le gari, appelé tapioca au Cameroun, humecté puis sauté à la tomate et aux œufs quand le temps manque.
  en: Gari, called tapioca in Cameroon, dampened and fried with tomato and eggs when time is short.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
art: {vessel: skillet, plating: crown, base: couscous orange, toppings: [egg, tomato], finish: herbs}
ingredients:
  - 300 g gari
  - 4 egg
  - 4 tomato
  - 1 onion
  - 1 carrot
  - 2 sprig celery
  - 3 tbsp vegetable_oil
  - 200 ml water
  - salt
steps:
  - fr: Faites durcir les œufs 10 min dans une casserole d’eau bouillante.
    en: Hard-boil the eggs for 10 min in a pan of boiling water.
  - fr: Pendant ce temps, aspergez le gari de l’eau mesurée, salée, et frottez-le pour qu’il gonfle sans coller.
    en: Meanwhile, sprinkle the gari with the measured water, salted, and rub it so that it swells without clumping.
  - fr: Faites revenir 6 min dans l’huile l’oignon, les tomates et le céleri hachés avec la carotte râpée.
    en: Fry the chopped onion, tomatoes and celery with the grated carrot in the oil for 6 min.
  - fr: Versez le gari et remuez 3 min, jusqu’à ce qu’il soit chaud et uniformément orangé. Garnissez des œufs écalés et coupés en quartiers.
    en: Tip in the gari and stir for 3 min, until hot and evenly orange. Top with the shelled, quartered eggs.
