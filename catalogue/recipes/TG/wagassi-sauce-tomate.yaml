title: {fr: Wagassi sauté et spaghettis, en: Fried wagassi with spaghetti}
aliases: [wangash]
summary:
  fr: Fromage peul doré et pâtes pimentées, l’assiette des cafétérias de Sokodé et de Kara.
  en: Browned Fulani cheese and peppery pasta, the cafeteria plate of Sokodé and Kara.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: plate, plating: crown, base: noodles orange, toppings: [cheese gold, onion, chilli green]}
ingredients:
  - 300 g wagashi
  - 300 g spaghetti
  - 4 tomato | concassées | chopped
  - 1 onion | émincé | sliced
  - 2 green_chilli | émincés | sliced
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Ébouillantez le wagashi 5 min pour le débarrasser de sa teinture rouge, puis coupez-le en cubes.
    en: Boil the wagashi for 5 min to rid it of its red dye, then cube it.
  - fr: Dorez-le 5 min dans l’huile, ajoutez oignon, piments, tomates et sel et laissez compoter 10 min.
    en: Brown it in the oil for 5 min, add the onion, chillies, tomatoes and salt and stew for 10 min.
  - fr: Pendant ce temps, cuisez les spaghettis 9 min dans une eau propre.
    en: Meanwhile, cook the spaghetti in fresh water for 9 min.
  - fr: Retournez-les dans la poêle et ramenez le fromage sur le dessus.
    en: Turn it through the pan and bring the cheese to the top.
