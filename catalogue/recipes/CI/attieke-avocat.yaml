title: {fr: Attiéké à l’avocat, en: Attiéké with avocado}
aliases: [salade d’attiéké]
summary:
  fr: Un repas frais, presque sans cuisson, pour la saison où les avocats abondent.
  en: A fresh meal with hardly any cooking, for the season when avocados are everywhere.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: bowl, plating: crown, base: couscous cream, toppings: [avocado, tomato, onion purple, chilli green]}
ingredients:
  - 600 g attieke
  - 3 avocado
  - 3 tomato
  - 1 red_onion
  - 1 green_chilli optional
  - 1 lime
  - salt
steps:
  - fr: Réchauffez l’attiéké 4 min à la vapeur et étalez-le sur un plat pour qu’il tiédisse.
    en: Warm the attiéké over steam for 4 min and spread it on a dish to cool a little.
  - fr: Hachez l’oignon rouge et le piment, salez-les et laissez-les 5 min dans le jus de citron vert.
    en: Chop the red onion and chilli, salt them and leave in the lime juice for 5 min.
  - fr: Ajoutez les tomates en dés et versez le tout, jus compris, sur l’attiéké.
    en: Add the diced tomatoes and pour everything, juice included, over the attiéké.
  - fr: Disposez les avocats en quartiers ; chacun les écrase dans sa part.
    en: Arrange the avocados in wedges, for each person to mash into their share.
