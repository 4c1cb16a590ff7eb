title: {fr: Pommes de terre au chou, en: Potatoes with cabbage}
aliases: [ibiraya, ibiraya n’amashu]
summary:
  fr: Pommes de terre et chou de la crête, étuvés à la tomate dans une seule casserole.
  en: Potatoes and cabbage from the high ridge, stewed with tomato in a single pan.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: pool, sauce: chunky orange, toppings: [potato, cabbage, carrot]}
ingredients:
  - 3 tbsp palm_oil
  - 1 onion | haché | chopped
  - 3 tomato | concassées | chopped
  - 1.2 kg potato | pelées, en quartiers | peeled and quartered
  - 1 carrot | en rondelles | sliced
  - 350 ml water
  - 400 g cabbage | en larges lanières | in wide strips
  - salt
steps:
  - fr: Laissez l’oignon et les tomates fondre 6 min dans l’huile de palme.
    en: Let the onion and tomatoes soften in the palm oil for 6 min.
  - fr: Roulez-y les pommes de terre et la carotte, ajoutez l’eau et du sel, et cuisez 10 min à couvert.
    en: Roll the potatoes and carrot in it, add the water and salt, and cook under a lid for 10 min.
  - fr: Étalez le chou par-dessus, refermez et comptez encore 15 min à feu doux. Mélangez quand les pommes de terre sont tendres.
    en: Spread the cabbage over the top, close again and allow another 15 min on low heat. Mix once the potatoes are tender.
