title: {fr: Spaghettis de cafétéria, en: Cafeteria spaghetti}
summary:
  fr: Pâtes sautées à la tomate, coiffées d’une omelette, le dîner au comptoir des conducteurs de zémidjan.
  en: Pasta tossed in tomato and topped with an omelette, the counter supper of motorbike taxi riders.
type: main
meals: [lunch, dinner]
servings: 2
minutes: 22
art: {vessel: enamel, plating: crown, base: noodles red, toppings: [round_pancake yellow, onion, chilli green]}
ingredients:
  - 180 g spaghetti
  - 3 egg
  - 1 onion
  - 1 tomato
  - 1 green_chilli
  - 1 tbsp tomato_paste
  - 2 tbsp vegetable_oil
  - 1 tbsp mayonnaise
  - salt
steps:
  - fr: Cassez les spaghettis et cuisez-les 9 min dans de l’eau salée.
    en: Snap the spaghetti and cook it in salted water for 9 min.
  - fr: Pendant ce temps, faites une omelette fine avec les œufs, un peu de l’oignon émincé et la moitié de l’huile, 3 min à feu vif.
    en: Meanwhile, make a thin omelette with the eggs, a little of the sliced onion and half the oil, 3 min over high heat.
  - fr: Dans le reste d’huile, saisissez 3 min le reste de l’oignon, la tomate, le piment et le concentré de tomate. Ajoutez les pâtes et faites-les sauter 2 min.
    en: In the remaining oil, sear the rest of the onion, the tomato, chilli and tomato paste for 3 min. Add the pasta and toss for 2 min.
  - fr: Posez l’omelette dessus et la mayonnaise sur le bord de l’assiette.
    en: Put the omelette on top and the mayonnaise on the rim of the plate.
