title: {fr: Rougaille saucisses, en: Sausage rougaille}
aliases: [rougay sosis mauricien]
summary:
  fr: Saucisses en rondelles dans la sauce créole aux pommes d’amour, au thym et au gingembre, un dîner de semaine.
  en: Sliced sausages in the Creole tomato, thyme and ginger sauce, a weeknight dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [sausage], finish: herbs}
ingredients:
  - 5 pork_sausage
  - 5 tomato | concassées | chopped
  - 1 onion | émincé | sliced
  - 3 clove garlic | écrasées | crushed
  - 15 g ginger | râpé | grated
  - 4 sprig thyme
  - 1 green_chilli | fendu | slit
  - 1 tbsp vegetable_oil
  - 300 g rice
  - salt
steps:
  - fr: Mettez le riz sur le feu avec deux fois son volume d’eau salée et laissez-le 18 min à couvert.
    en: Put the rice on with twice its volume of salted water and leave it covered for 18 min.
  - fr: Pendant ce temps, dorez les saucisses 7 min dans l’huile, tranchez-les en biais et remettez-les avec oignon, ail et gingembre pour 3 min.
    en: Meanwhile, brown the sausages in the oil for 7 min, slice on the slant and return with the onion, garlic and ginger for 3 min.
  - fr: Ajoutez tomates, thym et piment, et écrasez 10 min à feu vif, jusqu’à une sauce serrée.
    en: Add the tomatoes, thyme and chilli, and crush over high heat for 10 min, until the sauce is tight.
  - fr: Servez la rougaille à cheval sur le riz.
    en: Serve the rougaille half over the rice.
