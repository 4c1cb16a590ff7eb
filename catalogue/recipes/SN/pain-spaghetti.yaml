title: {fr: Pain spaghetti, en: Spaghetti baguette}
summary:
  fr: Des pâtes à la sauce oignon dans du pain, le petit-déjeuner des apprentis qui doit tenir jusqu’à 14 heures.
  en: Pasta in onion sauce inside bread, the apprentice’s breakfast that has to last until two o’clock.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
goes_with: [sn-cafe-touba]
art: {vessel: enamel, plating: pile, toppings: [sandwich]}
ingredients:
  - 120 g spaghetti
  - 2 onion | émincés | sliced
  - 2 tbsp vegetable_oil
  - 1 tbsp tomato_paste
  - 0.5 vegetable_stock_cube
  - 2 pinch chilli_powder optional
  - 1 baguette
steps:
  - fr: Brisez les spaghettis en courts tronçons et faites-les bouillir 11 min, jusqu’à ce qu’ils soient bien tendres.
    en: Break the spaghetti into short lengths and boil for 11 min, until quite soft.
  - fr: Pendant ce temps, faites revenir les oignons 10 min dans l’huile avec le concentré de tomate, le cube de bouillon et le piment.
    en: Meanwhile, fry the onions in the oil for 10 min with the tomato purée, stock cube and chilli.
  - fr: Enrobez les pâtes de cette sauce 2 min sur le feu, avec un peu de leur eau, et tassez-les dans la baguette ouverte.
    en: Coat the pasta in this sauce over the heat for 2 min, with a little of its water, and press it into the opened baguette.
