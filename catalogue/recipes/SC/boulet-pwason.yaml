title: {fr: Boulet pwason, en: Creole fish balls}
aliases: [boulettes de poisson]
summary:
  fr: Boulettes de poisson aux herbes, dorées à la poêle et roulées dans une sauce tomate créole.
  en: Herby fish balls, browned in the pan and rolled in a Creole tomato sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 2
freezes: true
goes_with: [sc-satini-papay]
starch: {side: tz-wali-mweupe, dish: {fr: Boulet pwason, en: Creole fish balls}, alternatives: [sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [meatball gold]}
ingredients:
  - 500 g white_fish_fillet
  - 1 egg
  - 3 tbsp wheat_flour
  - 2 onion | hachés fin | finely chopped
  - 4 clove garlic | pilé | pounded
  - 15 g ginger | pilé | pounded
  - 0.5 bunch parsley | haché | chopped
  - 0.5 tsp salt | pour les boulettes | for the fish balls
  - 4 tbsp vegetable_oil
  - 5 tomato | concassées | chopped
  - 3 sprig thyme
  - 280 g rice for_starch
  - salt
steps:
  - fr: Pochez le poisson 6 min, pressez-le et émiettez-le. Liez-le avec l’œuf, la farine, le persil, le sel mesuré et la moitié des oignons, de l’ail et du gingembre.
    en: Poach the fish for 6 min, squeeze it and flake it. Bind with the egg, flour, parsley, measured salt and half the onions, garlic and ginger.
  - fr: Serrez des boulettes de 4 cm et dorez-les 8 min dans l’huile, sur toutes les faces. Sortez-les.
    en: Press into 4 cm balls and brown on every side in the oil for 8 min. Lift them out.
  - fr: Dans la poêle, cuisez 15 min le reste des aromates avec les tomates, le thym et du sel.
    en: In the pan, cook the remaining aromatics for 15 min with the tomatoes, thyme and salt.
  - fr: Pendant ce temps, cuisez le riz 13 min à grande eau salée et égouttez-le.
    en: Meanwhile, cook the rice in plenty of salted water for 13 min and drain it.
    for_starch: true
  - fr: Roulez les boulettes 5 min dans la sauce, à feu doux.
    en: Roll the fish balls in the sauce for 5 min over low heat.
  - fr: Servez avec le riz.
    en: Serve with the rice.
    for_starch: true
