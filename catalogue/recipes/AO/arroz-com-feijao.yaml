title: {fr: Arroz com feijão, en: Arroz com feijão}
aliases: [riz et haricots angolais, Angolan rice and beans]
summary:
  fr: Haricots mijotés à l’oignon et au laurier sur du riz blanc, le repas économique de la semaine.
  en: Beans stewed with onion and bay over white rice, the thrifty meal of the week.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Haricots mijotés, en: Stewed beans}, alternatives: [ao-pirao, ao-farinha-torrada]}
advance:
  hours: 8
  fr: Faites tremper les haricots rouges dans trois fois leur volume d’eau.
  en: Soak the kidney beans in three times their volume of water.
art: {vessel: enamel, plating: beside, base: rice, sauce: beans rust}
ingredients:
  - 280 g kidney_beans
  - 2 bay_leaf
  - 1 onion | haché | chopped
  - 3 clove garlic | écrasé | crushed
  - 2 tomato | concassées | chopped
  - 1 carrot | en dés | diced
  - 3 tbsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Rincez les haricots trempés, couvrez-les de trois doigts d’eau et faites-les bouillir fort 10 min. Ajoutez le laurier et cuisez 1 h à feu doux.
    en: Rinse the soaked beans, cover with water by three fingers and boil hard for 10 min. Add the bay leaves and cook gently for 1 h.
  - fr: Pendant ce temps, faites un refogado en laissant l’oignon, l’ail, la carotte et les tomates compoter 12 min dans l’huile.
    en: Meanwhile, make a refogado by stewing the onion, garlic, carrot and tomatoes in the oil for 12 min.
  - fr: Versez-le dans les haricots devenus tendres, salez et laissez le jus s’épaissir 20 min sans couvercle.
    en: Tip it into the beans once they are tender, season and let the liquid thicken for 20 min without a lid.
  - fr: Pendant ce temps, faites absorber au riz deux fois son volume d’eau salée, 18 min à couvert. Nappez-le de haricots.
    en: Meanwhile, let the rice take up twice its volume of salted water, 18 min covered. Ladle the beans over it.
    for_starch: true
