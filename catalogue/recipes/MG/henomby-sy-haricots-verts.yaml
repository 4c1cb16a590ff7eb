title: {fr: Zébu aux haricots verts et carottes, en: Zebu with green beans and carrots}
aliases: [hen’omby sy haricot vert, hena sy legioma]
summary:
  fr: Petits morceaux de zébu allongés de légumes taillés fin, pour que la viande suffise à toute la table.
  en: Small pieces of zebu eked out with finely cut vegetables, so that the meat goes round the whole table.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
goes_with: [mg-lasary-voatabia, mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Zébu aux haricots verts et carottes, en: Zebu with green beans and carrots}, alternatives: [mg-vary-sosoa]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky brown, toppings: [meat, green_beans, carrot]}
ingredients:
  - 350 g beef | en petits morceaux | in small pieces
  - 500 ml water
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 clove garlic | écrasé | crushed
  - 2 tomato | hachées | chopped
  - 350 g green_beans
  - 3 carrot
  - 380 g rice for_starch
  - salt
steps:
  - fr: Laissez frémir le bœuf 55 min dans l’eau salée, à demi couvert, jusqu’à ce qu’il ne reste qu’un fond de jus.
    en: Simmer the beef in the salted water for 55 min, half covered, until only a puddle of liquid is left.
  - fr: Ajoutez l’huile, l’oignon, l’ail et les tomates, et faites revenir 6 min.
    en: Add the oil, onion, garlic and tomatoes, and fry for 6 min.
  - fr: Émincez les haricots verts en biseaux et les carottes en bâtonnets. Mêlez-les à la viande avec un trait d’eau et étuvez 18 min.
    en: Sliver the green beans and cut the carrots into thin sticks. Mix them into the meat with a splash of water and stew, covered, for 18 min.
  - fr: Pendant ce temps, mettez le riz en marmite avec une fois et demie son volume d’eau et cuisez-le 20 min sans l’ouvrir, à petit feu.
    en: Meanwhile, put the rice in a pot with one and a half times its volume of water and cook on a low flame for 20 min without opening it.
    for_starch: true
