title: {fr: Mabumu, en: Mabumu}
aliases: [tripes à la congolaise]
summary:
  fr: Tripes de bœuf en sauce tomate relevée de gingembre, un plat de midi des petits restaurants malewa.
  en: Beef tripe in a gingery tomato sauce, a midday dish in the little malewa eateries.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 150
art: {vessel: enamel, plating: beside, base: ball beige, sauce: chunky red, toppings: [meat beige, pepper]}
ingredients:
  - 800 g tripe | blanchies | blanched
  - 2 bay_leaf
  - 2 onion
  - 1 green_pepper
  - 25 g ginger
  - 1 tin tinned_tomatoes
  - 2 tbsp vegetable_oil
  - 300 g cassava_flour
  - salt
steps:
  - fr: Cuisez les tripes 1 h 40 à l’eau salée avec le laurier, puis taillez-les en lanières.
    en: Cook the tripe for 1 h 40 in salted water with the bay leaves, then cut it into strips.
  - fr: Faites-les sauter 8 min dans l’huile avec les oignons, le poivron et le gingembre émincés.
    en: Fry for 8 min in the oil with the sliced onions, green pepper and ginger.
  - fr: Ajoutez les tomates et une louche d’eau de cuisson, et laissez la sauce s’accrocher aux tripes 25 min à feu doux.
    en: Add the tomatoes and a ladle of cooking water, and let the sauce cling to the tripe for 25 min over low heat.
  - fr: Pendant ce temps, faites un fufu en battant 8 min la farine de manioc dans une casserole d’eau bouillante, ajoutée peu à peu, jusqu’à ce qu’il soit lisse et ferme.
    en: Meanwhile, make fufu by beating the cassava flour in a hot pan for 8 min with boiling water, added gradually, until smooth and firm.
