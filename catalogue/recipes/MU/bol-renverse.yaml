title: {fr: Bol renversé, en: Bol renversé}
aliases: [bol devire, magic bowl]
summary:
  fr: Un dôme de riz, de poulet en sauce et d’œuf au plat, que l’on découvre à table en soulevant le bol.
  en: A dome of rice, saucy chicken and fried egg, revealed at the table by lifting the bowl.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 0
art: {vessel: clay, plating: crown, base: rice, toppings: [poached_egg, meat tan, leaves, mushroom]}
ingredients:
  - 280 g rice
  - 350 g chicken_breast | émincé | sliced
  - 2 pak_choi | pieds en tronçons | heads, cut up
  - 150 g mushroom | émincés | sliced
  - 1 carrot | en lamelles | thinly sliced
  - 3 clove garlic | hachées | chopped
  - 4 tbsp soy_sauce
  - 1 tbsp cornflour
  - 220 ml water
  - 4 egg
  - 2 tbsp vegetable_oil
steps:
  - fr: Faites cuire le riz sans sel, 16 min à couvert, dans une fois et demie son volume d’eau.
    en: Cook the rice unsalted for 16 min, covered, in one and a half times its volume of water.
  - fr: Pendant ce temps, faites sauter le poulet et l’ail 5 min dans la moitié de l’huile, puis la carotte, les champignons et le pak-choï 4 min.
    en: Meanwhile, stir-fry the chicken and garlic in half the oil for 5 min, then the carrot, mushrooms and pak choi for 4 min.
  - fr: Versez la sauce soja, la fécule et l’eau mélangées et laissez napper 2 min ; le poulet doit être blanc à cœur.
    en: Pour in the soy sauce, cornflour and water, mixed, and thicken for 2 min; the chicken must be white throughout.
  - fr: Cuisez les œufs au plat 3 min dans le reste d’huile et couchez-les, jaune dessous, dans des bols.
    en: Fry the eggs in the remaining oil for 3 min and lay them yolk down in bowls.
  - fr: Ajoutez le sauté, tassez le riz dessus et retournez sur les assiettes.
    en: Add the stir-fry, pack the rice on top and invert onto plates.
