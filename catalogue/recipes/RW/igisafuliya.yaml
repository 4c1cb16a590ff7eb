title: {fr: Igisafuliya, en: Igisafuliya}
aliases: [igisafuriya]
summary:
  fr: Poulet, bananes et épinards étagés dans « la marmite » qui donne son nom au plat, apportée entière aux invités.
  en: Chicken, bananas and spinach layered in “the pot” that names the dish, brought whole to the guests.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 3
art: {vessel: pot, plating: pool, sauce: chunky orange, toppings: [drumstick, whole_plantain yellow, leaves]}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 8 green_banana
  - 250 g spinach
  - 4 tomato | concassées | chopped
  - 2 leek
  - 1 green_pepper
  - 3 sprig celery
  - 2 tbsp vegetable_oil
  - 600 ml water
  - salt
steps:
  - fr: Faites revenir le poulet 10 min dans l’huile, puis les poireaux et le poivron émincés 5 min.
    en: Fry the chicken in the oil for 10 min, then the sliced leeks and green pepper for 5 min.
  - fr: Ajoutez les tomates, le céleri, l’eau et du sel, et laissez frémir 12 min.
    en: Add the tomatoes, celery, water and salt, and simmer for 12 min.
  - fr: Disposez dessus les bananes vertes pelées, puis les épinards en couvercle.
    en: Lay the peeled green bananas on top, then the spinach like a lid.
  - fr: Fermez et cuisez 32 min sans remuer, jusqu’à ce que les bananes soient tendres et le jus du poulet clair.
    en: Close and cook for 32 min without stirring, until the bananas are tender and the chicken juices run clear.
