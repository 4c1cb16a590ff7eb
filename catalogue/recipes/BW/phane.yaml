title: {fr: Phane, en: Phane}
aliases: [mophane worms]
summary:
  fr: Les chenilles du mopane, récoltées dans le Nord-Est, frites puis enrobées de tomate.
  en: Mophane caterpillars, harvested in the North-East, fried and then coated in tomato.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 2
starch: {side: za-stywe-pap, dish: {fr: Phane, en: Phane}, alternatives: [bw-bogobe]}
art: {vessel: clay, plating: beside, base: mash white, sauce: chunky dark_brown, toppings: [tomato]}
ingredients:
  - 170 g dried_caterpillars
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 tomato | râpées | grated
  - 0.5 tsp chilli_powder optional
  - 340 g maize_flour for_starch
  - salt
steps:
  - fr: Laissez les chenilles 10 min dans l’eau chaude, frottez-les pour ôter le sable, puis faites-les bouillir 25 min dans une eau propre et salée.
    en: Leave the caterpillars in hot water for 10 min, rub off the sand, then boil them in clean salted water for 25 min.
  - fr: Pendant ce temps, cuisez le phaletshe 25 min à couvert, après avoir battu la farine de maïs dans deux fois son volume d’eau bouillante.
    en: Meanwhile, cook the phaletshe for 25 min with a lid on, after beating the maize flour into twice its volume of boiling water.
    for_starch: true
  - fr: Séchez les chenilles et faites-les croustiller 8 min dans l’huile.
    en: Dry the caterpillars and crisp them in the oil for 8 min.
  - fr: Ajoutez l’oignon, les tomates et le piment, et remuez 10 min, jusqu’à ce que la sauce s’y accroche.
    en: Add the onion, tomatoes and chilli powder, and stir for 10 min, until the sauce clings to them.
