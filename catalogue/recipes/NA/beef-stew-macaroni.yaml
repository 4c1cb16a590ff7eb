title: {fr: Ragoût de bœuf et macaronis, en: Beef stew with macaroni}
summary:
  fr: Bœuf, pommes de terre et carottes au curry, versés sur des pâtes comme dans les cuisines de Windhoek.
  en: Curried beef, potatoes and carrots, ladled over pasta as in Windhoek’s kitchens.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
keeps: 3
starch: {side: na-macaroni, dish: {fr: Ragoût de bœuf namibien, en: Namibian beef stew}, alternatives: [ci-riz-blanc, za-stywe-pap, na-oshifima]}
art: {vessel: plate, plating: beside, base: macaroni, sauce: chunky brown, toppings: [meat, potato, carrot]}
ingredients:
  - 750 g beef_on_bone | en morceaux | in pieces
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 tsp curry_powder
  - 2 tbsp tomato_paste
  - 1 stock_cube
  - 750 ml water
  - 2 potato
  - 2 carrot
  - 320 g macaroni for_starch
  - salt
steps:
  - fr: Faites prendre couleur au bœuf et à l’oignon 10 min dans l’huile. Mêlez-y le curry et le concentré de tomate.
    en: Let the beef and onion take colour in the oil for 10 min. Mix in the curry powder and tomato purée.
  - fr: Ajoutez l’eau et le cube et comptez 1 h 10 de mijotage sous le couvercle.
    en: Add the water and stock cube and allow 1 h 10 of simmering under the lid.
  - fr: Ajoutez les pommes de terre et les carottes en dés, salez et cuisez 25 min, jusqu’à ce qu’elles lient la sauce.
    en: Add the diced potatoes and carrots, season and cook for 25 min, until they thicken the gravy.
  - fr: Pendant ce temps, faites bouillir les macaronis 10 min à l’eau salée et égouttez-les.
    en: Meanwhile, boil the macaroni in salted water for 10 min and drain it.
    for_starch: true
