title: {fr: Fassolia beida, en: Fasolia beida}
aliases: [haricots blancs à l’égyptienne, فاصوليا بيضاء]
summary:
  fr: Haricots blancs et bœuf dans une sauce tomate douce à la cardamome, avec du riz, pour les midis d’hiver.
  en: White beans and beef in a mild cardamom tomato sauce, with rice, for winter lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
keeps: 3
freezes: true
goes_with: [eg-salata-baladi]
starch: {side: eg-roz-abyad, dish: {fr: Fassolia beida, en: Fasolia beida}, alternatives: [eg-roz-bil-shareya, eg-pain-baladi]}
advance:
  hours: 10
  fr: Faites tremper les haricots blancs toute la nuit dans de l’eau froide.
  en: Soak the white beans overnight in cold water.
art: {vessel: clay, plating: beside, base: rice, sauce: beans orange, toppings: [meat]}
ingredients:
  - 200 g white_beans
  - 300 g beef | en cubes | cubed
  - 1 onion | haché | chopped
  - 4 clove garlic | hachées | chopped
  - 4 tbsp tomato_paste
  - 3 cardamom | gousses | pods
  - 2 tbsp ghee
  - 260 g short_grain_rice for_starch
  - salt
steps:
  - fr: Changez l’eau des haricots, faites-les bouillir 10 min à gros bouillons et égouttez-les.
    en: Change the water on the beans, boil them hard for 10 min and drain.
  - fr: Faites revenir le bœuf, l’oignon et l’ail 8 min dans le ghee. Ajoutez les haricots, la cardamome et de l’eau pour couvrir de deux doigts ; cuisez 1 h.
    en: Fry the beef, onion and garlic in the ghee for 8 min. Add the beans, cardamom and water to cover by two fingers; cook for 1 h.
  - fr: Une fois les haricots tendres, délayez-y le concentré de tomate, salez et laissez lier 25 min.
    en: Once the beans are tender, stir in the tomato purée, season and let it thicken for 25 min.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux, avec une fois et demie son volume d’eau salée. Servez-le à côté des haricots.
    en: Meanwhile, cook the rice, covered, over low heat for 18 min with one and a half times its volume of salted water. Serve it beside the beans.
    for_starch: true
