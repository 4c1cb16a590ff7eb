title: {fr: Haricots verts aux carottes et riz, en: Green beans and carrots with rice}
aliases: [imiteja na karoti, imiteja]
summary:
  fr: Haricots verts et carottes taillés fin et étuvés à la tomate, le légume de toutes les tables de Kigali.
  en: Finely cut green beans and carrots stewed with tomato, the vegetable on every Kigali table.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
starch: {side: tz-wali-mweupe, dish: {fr: Haricots verts aux carottes, en: Green beans and carrots}, alternatives: [rw-ibijumba, ug-matooke-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky orange, toppings: [green_beans, carrot]}
ingredients:
  - 500 g green_beans
  - 3 carrot
  - 3 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 2 clove garlic | écrasé | crushed
  - 3 tomato | râpées | grated
  - 100 ml water
  - 340 g rice for_starch
  - salt
steps:
  - fr: Effilez les haricots verts et coupez-les en biais ; taillez les carottes en bâtonnets de même taille.
    en: String the green beans and cut them on the slant; cut the carrots into sticks to match.
  - fr: Remuez-les 5 min dans l’huile chaude avec l’oignon et l’ail.
    en: Stir them in the hot oil with the onion and garlic for 5 min.
  - fr: Ajoutez les tomates, l’eau et du sel, et laissez étuver 16 min à couvert, jusqu’à ce que les légumes soient tendres et à peine saucés.
    en: Add the tomatoes, water and salt, and stew under a lid for 16 min, until the vegetables are tender and only just sauced.
  - fr: Pendant ce temps, plongez le riz dans deux fois son volume d’eau bouillante salée, baissez le feu et couvrez 16 min.
    en: Meanwhile, drop the rice into twice its volume of boiling salted water, turn the heat down and cover for 16 min.
    for_starch: true
