title: {fr: Feijoada mozambicaine, en: Mozambican feijoada}
aliases: [feijão manteiga, caril de feijão]
summary:
  fr: Haricots du Niassa mijotés avec chou et carottes, dans la version sans viande des jours de semaine.
  en: Niassa beans stewed with cabbage and carrots, in the meatless weekday version.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Feijoada mozambicaine, en: Mozambican feijoada}, alternatives: [mz-xima]}
advance:
  hours: 8
  fr: La veille, couvrez les haricots rouges d’une bonne hauteur d’eau.
  en: The evening before, cover the kidney beans with a good depth of water.
art: {vessel: clay, plating: beside, base: rice, sauce: beans rust, toppings: [cabbage, carrot]}
ingredients:
  - 250 g kidney_beans | à défaut de feijão manteiga | in place of feijão manteiga
  - 2 bay_leaf
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 clove garlic | écrasé | crushed
  - 3 tomato | râpées | grated
  - 2 carrot | en rondelles | sliced
  - 250 g cabbage | en carrés | in squares
  - 300 g rice for_starch
  - salt
steps:
  - fr: Jetez l’eau de trempage et faites bouillir les haricots 10 min à feu vif dans une eau fraîche, puis 55 min à feu doux avec le laurier.
    en: Discard the soaking water and boil the beans in fresh water on high heat for 10 min, then simmer with the bay leaves for 55 min.
  - fr: Faites un fond avec l’huile, l’oignon, l’ail et les tomates, 8 min, jusqu’à ce qu’il soit brillant.
    en: Make a base of the oil, onion, garlic and tomatoes, 8 min, until it is shiny.
  - fr: Ajoutez les haricots et leur eau à hauteur, les carottes, le chou et du sel. Laissez mijoter 25 min, jusqu’à ce que le jus soit épais.
    en: Add the beans with their water to cover, the carrots, cabbage and salt. Simmer for 25 min, until the liquid is thick.
  - fr: Pendant ce temps, cuisez le riz bien sec, 18 min sous couvercle dans deux volumes d’eau salée.
    en: Meanwhile, cook the rice good and dry, 18 min under a lid in two volumes of salted water.
    for_starch: true
