title: {fr: Rougaille saucisses, en: Sausage rougaille}
aliases: [rougay sosis mauricien]
summary:
  fr: Saucisses en rondelles dans la sauce créole aux pommes d’amour, au thym et au gingembre, un dîner de semaine.
  en: Sliced sausages in the Creole tomato, thyme and ginger sauce, a weeknight dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
freezes: true
goes_with: [mu-achard-legumes]
starch: {side: mu-riz-blanc, dish: {fr: Rougaille saucisses, en: Sausage rougaille}, alternatives: [mu-pain-maison]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [sausage], finish: herbs}
ingredients:
  - 5 pork_sausage
  - 5 tomato | concassées | chopped
  - 1 onion | émincé | sliced
  - 3 clove garlic | écrasées | crushed
  - 15 g ginger | râpé | grated
  - 4 sprig thyme
  - 1 green_chilli optional | fendu | slit
  - 1 tbsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Dorez les saucisses 7 min dans l’huile, tranchez-les en biais et remettez-les avec l’oignon, l’ail et le gingembre pour 3 min.
    en: Brown the sausages in the oil for 7 min, slice on the slant and return with the onion, garlic and ginger for 3 min.
  - fr: Ajoutez les tomates, le thym, le piment et un peu de sel, et cuisez 10 min à feu vif en écrasant les tomates, jusqu’à ce que la sauce soit épaisse et les saucisses cuites à cœur.
    en: Add the tomatoes, thyme, chilli and a little salt, and cook over high heat for 10 min, crushing the tomatoes, until the sauce is thick and the sausages are cooked through.
  - fr: Pendant ce temps, mettez le riz sur le feu avec deux fois son volume d’eau salée et laissez-le 18 min à couvert.
    en: Meanwhile, put the rice on with twice its volume of salted water and leave it covered for 18 min.
    for_starch: true
  - fr: Servez la rougaille sur le riz.
    en: Serve the rougaille over the rice.
    for_starch: true
