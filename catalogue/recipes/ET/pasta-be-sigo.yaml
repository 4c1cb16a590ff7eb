title: {fr: Pasta be sigo, en: Pasta be sigo}
aliases: [pasta be sgo, spaghettis au berbéré]
summary:
  fr: Spaghettis à la sauce tomate relevée de berbéré, l’héritage italien des cantines de midi.
  en: Spaghetti in tomato sauce fired with berbere, the Italian legacy of lunchtime canteens.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: plate, plating: crown, base: noodles rust, toppings: [tomato, chilli green], finish: spice}
ingredients:
  - 2 red_onion | hachés fin | finely chopped
  - 1 carrot | râpée | grated
  - 3 tbsp vegetable_oil
  - 1 tbsp berbere optional
  - 5 tomato | râpées | grated
  - 3 clove garlic | pilé | crushed
  - 350 g spaghetti
  - salt
steps:
  - fr: Faites revenir les oignons et la carotte dans l’huile 7 min, puis faites-y griller le berbéré 1 min.
    en: Fry the onions and carrot in the oil for 7 min, then toast the berbere in them for 1 min.
  - fr: Ajoutez les tomates, l’ail et du sel, et laissez réduire 15 min à feu moyen, jusqu’à ce que l’huile perle.
    en: Add the tomatoes, garlic and salt, and reduce over medium heat for 15 min, until beads of oil appear.
  - fr: Pendant ce temps, cuisez les spaghettis 10 min dans un grand volume d’eau salée.
    en: Meanwhile, cook the spaghetti in plenty of salted water for 10 min.
  - fr: Transférez-les dans la sauce et tournez jusqu’à ce qu’ils soient uniformément rouges.
    en: Lift it into the sauce and stir until evenly red.
