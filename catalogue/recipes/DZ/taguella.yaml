title: {fr: Taguella, en: Taguella}
aliases: [tagella, galette touarègue]
summary:
  fr: La galette des Touaregs du Hoggar, cuite sous le sable ou au four, émiettée le soir dans un ragoût de chèvre.
  en: The Hoggar Tuareg’s flatbread, baked under sand or in an oven and crumbled into goat stew in the evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
art: {vessel: calabash, plating: crown, base: tubers tan, toppings: [meat, tomato]}
ingredients:
  - 340 g fine_semolina
  - 500 g goat | en petits morceaux | in small pieces
  - 2 onion | hachés | chopped
  - 3 tbsp tomato_paste
  - 1 tsp ras_el_hanout
  - 1.5 tbsp ghee
  - salt
steps:
  - fr: Faites roussir la chèvre et les oignons 10 min dans la moitié du ghee. Ajoutez concentré de tomate, ras el-hanout, sel et de l’eau pour bien couvrir ; cuisez 1 h 20.
    en: Brown the goat and onions in half the ghee for 10 min. Add the tomato purée, ras el hanout, salt and water to cover well; cook for 1 h 20.
  - fr: Pendant ce temps, pétrissez 15 min la semoule salée avec un peu plus de la moitié de son poids d’eau. Aplatissez-la à 2 cm et cuisez-la 30 min à 240 °C sur une plaque brûlante, en la retournant une fois.
    en: Meanwhile, knead the salted semolina for 15 min with a little over half its weight of water. Flatten to 2 cm and bake for 30 min at 240 °C on a scorching tray, turning once.
  - fr: Rompez la galette en tout petits morceaux dans un plat commun.
    en: Break the flatbread into very small pieces in a shared dish.
  - fr: Mouillez de toute la sauce, ajoutez le reste de ghee et répartissez la viande.
    en: Soak with all the sauce, add the remaining ghee and share out the meat.
