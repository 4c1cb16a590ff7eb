title: {fr: Soor iyo koosto, en: Soor iyo koosto}
aliases: [soor aux épinards]
summary:
  fr: Semoule de maïs moelleuse et sauce d’épinards à la tomate, le déjeuner des vallées agricoles.
  en: Soft maize grits with a spinach and tomato sauce, lunch in the farming valleys.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: clay, plating: beside, base: mash white, sauce: leafy green red, toppings: [tomato]}
ingredients:
  - 300 g maize_grits
  - 1.2 l water
  - 25 g butter
  - 500 g spinach | hachés | chopped
  - 1 onion | haché | chopped
  - 3 tomato | en dés | diced
  - 2 tsp xawaash
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Versez la semoule de maïs dans l’eau bouillante salée et laissez-la cuire 25 min à feu doux, en la remuant souvent.
    en: Pour the maize grits into the salted boiling water and cook over low heat for 25 min, stirring often.
  - fr: Pendant ce temps, faites revenir l’oignon dans l’huile, puis les tomates et le xawaash 8 min. Ajoutez les épinards, salez et cuisez 6 min.
    en: Meanwhile, fry the onion in the oil, then the tomatoes and xawaash for 8 min. Add the spinach, season and cook for 6 min.
  - fr: Écrasez le beurre dans le soor et tassez-le sur un plat.
    en: Mash the butter into the soor and press it onto a dish.
  - fr: Creusez un puits et remplissez-le de sauce.
    en: Make a well and fill it with the sauce.
