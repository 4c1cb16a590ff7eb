title: {fr: Riz sauté nigérian, en: Nigerian fried rice}
summary:
  fr: Riz jaune au curry, aux dés de foie et aux petits légumes, voisin du jollof sur les buffets de Noël.
  en: Curry-yellow rice with diced liver and vegetables, jollof’s neighbour on the Christmas table.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: sometimes
occasions: [christmas, eid_fitr, ceremony]
keeps: 1
freezes: true
goes_with: [ng-nigerian-salad, ng-dodo, ng-moi-moi]
art: {vessel: plate, plating: crown, base: rice yellow, toppings: [prawn, peas, carrot, green_beans]}
ingredients:
  - 350 g parboiled_rice
  - 200 g beef_liver
  - 200 g prawns optional | décortiquées | peeled
  - 2 carrot
  - 100 g green_beans
  - 100 g peas
  - 3 spring_onion
  - 1 tbsp curry_powder
  - 1 tsp thyme
  - 1 stock_cube
  - 4 tbsp vegetable_oil
  - 700 ml water
  - 100 g sweetcorn
  - salt
steps:
  - fr: Faites bouillir l’eau avec le cube, le thym et les deux tiers du curry. Cuisez-y le riz rincé 18 min à couvert, à feu doux, puis étalez-le sur un plateau.
    en: Boil the water with the stock cube, thyme and two-thirds of the curry powder. Cook the rinsed rice in it, covered, over low heat for 18 min, then spread it on a tray.
  - fr: Pendant ce temps, pochez le foie 10 min à l’eau salée. Taillez-le en tout petits dés, comme les carottes et les haricots verts.
    en: Meanwhile, poach the liver in salted water for 10 min. Cut it into tiny dice, along with the carrots and green beans.
  - fr: Saisissez les crevettes et le foie 3 min dans l’huile à feu vif. Ajoutez les légumes en dés, les petits pois, le maïs doux et le reste du curry et faites sauter 4 min.
    en: Sear the prawns and liver in the oil over high heat for 3 min. Add the diced vegetables, peas, sweetcorn and remaining curry powder and toss for 4 min.
  - fr: Incorporez le riz peu à peu et faites-le sauter 5 min, grains bien détachés. Terminez par les oignons verts émincés.
    en: Add the rice a little at a time and stir-fry for 5 min, keeping the grains separate. Finish with the sliced spring onions.
