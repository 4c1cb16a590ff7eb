title: {fr: Boulgour, en: Bulgur}
aliases: [bulgur wheat]
summary:
  fr: Le blé concassé que la Sierra Leone et le Liberia servent sous leurs sauces de feuilles à la place du riz.
  en: The cracked wheat that Sierra Leone and Liberia put under their leaf sauces instead of rice.
type: side
servings: 4
minutes: 30
frequency: sometimes
keeps: 2
art: {vessel: enamel, plating: pool, base: couscous tan}
ingredients:
  - 340 g bulgur | gros | coarse
  - 750 ml water
  - 0.5 tsp salt
steps:
  - fr: Lavez le boulgour jusqu’à ce que le son ne flotte plus et versez-le dans l’eau bouillante avec le sel.
    en: Wash the bulgur until no more bran floats up and add it to the boiling water with the salt.
  - fr: Cuisez 18 min à l’étouffée, puis laissez-le reposer 5 min hors du feu avant de l’égrener.
    en: Cook tightly covered for 18 min, then let it stand off the heat for 5 min before breaking it up.
