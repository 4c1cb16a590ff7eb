title: {fr: Liphalishi et sauce tomate, en: Liphalishi with tomato gravy}
summary:
  fr: Tomates et oignons fondus en sauce, le dîner des fins de mois.
  en: Tomatoes and onions melted into a gravy, supper at the end of the month.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
freezes: true
starch: {side: za-stywe-pap, dish: {fr: Sauce tomate à l’oignon, en: Tomato and onion gravy}, alternatives: [ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: chunky red}
ingredients:
  - 7 tomato | bien mûres | very ripe
  - 2 onion
  - 0.5 green_pepper
  - 1 green_chilli optional
  - 3 tbsp vegetable_oil
  - 360 g maize_flour for_starch
  - salt
steps:
  - fr: Coupez les oignons, le poivron et le piment en petits dés et faites-les suer 5 min dans l’huile.
    en: Cut the onions, green pepper and chilli into small dice and sweat them in the oil for 5 min.
  - fr: Pendant ce temps, mettez en route le liphalishi, en battant la farine de maïs dans deux volumes d’eau bouillante ; il lui faut 22 min à couvert.
    en: Meanwhile, start the liphalishi by beating the maize flour into two volumes of boiling water; it needs 22 min under a lid.
    for_starch: true
  - fr: Ajoutez les tomates concassées et du sel, et cuisez 15 min, jusqu’à ce que leurs peaux s’enroulent et que la sauce épaississe.
    en: Add the chopped tomatoes and salt, and cook for 15 min, until their skins curl and the gravy thickens.
