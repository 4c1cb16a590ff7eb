title: {fr: Spaghetti omelette, en: Kiosk spaghetti with omelette}
summary:
  fr: Des spaghettis à la tomate sous une omelette, la commande la moins chère du kiosque après minuit.
  en: Tomato spaghetti under an omelette, the cheapest order at the kiosk after midnight.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
art: {vessel: plate, plating: crown, base: noodles rust, toppings: [round_pancake yellow, onion, chilli green]}
ingredients:
  - 300 g spaghetti
  - 5 egg
  - 2 onion | hachés | chopped
  - 3 tbsp tomato_paste
  - 1 green_chilli optional | haché | chopped
  - 1 vegetable_stock_cube
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites bouillir les spaghettis 10 min à l’eau salée ; au kiosque, on les aime bien tendres.
    en: Boil the spaghetti in salted water for 10 min; kiosk customers like it soft.
  - fr: Pendant ce temps, faites frire les trois quarts des oignons et le concentré de tomate 6 min dans la moitié de l’huile, avec presque tout le cube.
    en: Meanwhile, fry three quarters of the onions and the tomato purée in half the oil for 6 min, with most of the stock cube.
  - fr: Transférez-y les pâtes encore ruisselantes, mélangez 2 min et répartissez dans les assiettes.
    en: Lift in the pasta still dripping, toss for 2 min and divide between plates.
  - fr: Battez les œufs avec le piment et ce qui reste d’oignon et de cube. Cuisez de fines omelettes, 2 min chacune dans l’huile restante, et couvrez-en les pâtes.
    en: Beat the eggs with the chilli and what is left of the onion and cube. Cook thin omelettes, 2 min each in the remaining oil, and drape them over the pasta.
