title: {fr: Chouchou au bœuf haché, en: Chayote with minced beef}
aliases: [sosety sy totokena]
summary:
  fr: Lamelles de chayotte étuvées avec un peu de viande, le laoka économique des soirs ordinaires.
  en: Slivers of chayote stewed with a little meat, the thrifty rice topping of ordinary evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
goes_with: [mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Chouchou au bœuf haché, en: Chayote with minced beef}, alternatives: [mg-vary-sosoa]}
art: {vessel: clay, plating: beside, base: rice, sauce: minced tan, toppings: [courgette light_green]}
ingredients:
  - 3 chayote
  - 220 g minced_beef
  - 1 onion
  - 1 tomato
  - 10 g ginger
  - 2 tsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Pelez les chayottes sous un filet d’eau, car elles poissent, et coupez-les en bâtonnets.
    en: Peel the chayotes under a running tap, as they are sticky, and cut them into batons.
  - fr: Saisissez le bœuf haché 4 min dans l’huile avec l’oignon, la tomate et le gingembre hachés.
    en: Sear the minced beef in the oil for 4 min with the chopped onion, tomato and ginger.
  - fr: Ajoutez les chayottes, salez et laissez cuire à couvert 16 min à feu doux ; elles cuisent dans leur eau et deviennent translucides.
    en: Add the chayotes, season and cook, covered, for 16 min over low heat; they cook in their own water and turn translucent.
  - fr: Pendant ce temps, faites cuire le riz 16 min à couvert, sous une phalange d’eau, et servez-le avec le jus des légumes.
    en: Meanwhile, boil the rice under a lid for 16 min, with water a knuckle above it, and serve it with the vegetable juices.
    for_starch: true
