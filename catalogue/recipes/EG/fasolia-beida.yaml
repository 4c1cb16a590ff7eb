title: {fr: Fassolia beida, en: Fasolia beida}
aliases: [haricots blancs à l’égyptienne]
summary:
  fr: Haricots blancs et bœuf dans une sauce tomate douce à la cardamome, avec du riz, pour les midis d’hiver.
  en: White beans and beef in a mild cardamom tomato sauce, with rice, for winter lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
advance:
  hours: 10
  fr: Laissez les haricots blancs passer la nuit dans l’eau.
  en: Let the white beans spend the night in water.
art: {vessel: clay, plating: beside, base: rice, sauce: beans orange, toppings: [meat]}
ingredients:
  - 200 g white_beans
  - 300 g beef | en cubes | cubed
  - 1 onion | haché | chopped
  - 4 clove garlic | hachées | chopped
  - 4 tbsp tomato_paste
  - 3 cardamom
  - 2 tbsp ghee
  - 260 g short_grain_rice
  - salt
steps:
  - fr: Changez l’eau des haricots, donnez-leur 10 min de forte ébullition et égouttez.
    en: Change the water on the beans, give them a hard boil for 10 min and drain.
  - fr: Faites revenir bœuf, oignon et ail 8 min dans le ghee. Ajoutez haricots, cardamome et de l’eau pour couvrir de deux doigts ; cuisez 1 h.
    en: Fry the beef, onion and garlic in the ghee for 8 min. Add the beans, cardamom and water to cover by two fingers; cook for 1 h.
  - fr: Une fois les haricots tendres, délayez-y le concentré de tomate, salez et laissez lier 25 min.
    en: Once the beans are tender, stir in the tomato purée, season and let it thicken for 25 min.
  - fr: Pendant ce temps, étuvez le riz 18 min avec un peu plus que son volume d’eau. Servez côte à côte.
    en: Meanwhile, steam the rice for 18 min with a little more than its volume of water. Serve side by side.
