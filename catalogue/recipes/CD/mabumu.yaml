title: {fr: Mabumu, en: Mabumu}
aliases: [tripes à la congolaise]
summary:
  fr: Tripes de bœuf en sauce tomate relevée de gingembre, un plat de midi des petits restaurants malewa.
  en: Beef tripe in a gingery tomato sauce, a midday dish in the little malewa eateries.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 150
frequency: sometimes
keeps: 2
freezes: true
starch: {side: cd-fufu-de-manioc, dish: {fr: Mabumu, en: Mabumu}, alternatives: [cd-chikwangue, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: ball beige, sauce: chunky red, toppings: [meat beige, pepper green]}
ingredients:
  - 800 g tripe | blanchies | blanched
  - 2 bay_leaf
  - 2 onion
  - 1 green_pepper
  - 25 g ginger
  - 1 tin tinned_tomatoes
  - 2 tbsp vegetable_oil
  - 300 g cassava_flour for_starch
  - salt
steps:
  - fr: Cuisez les tripes 1 h 40 à l’eau salée avec le laurier, puis taillez-les en lanières.
    en: Cook the tripe for 1 h 40 in salted water with the bay leaves, then cut it into strips.
  - fr: Faites-les sauter 8 min dans l’huile avec les oignons, le poivron et le gingembre émincés.
    en: Fry for 8 min in the oil with the sliced onions, green pepper and ginger.
  - fr: Ajoutez les tomates et une louche d’eau de cuisson, et laissez la sauce s’accrocher aux tripes 25 min à feu doux.
    en: Add the tomatoes and a ladle of cooking water, and let the sauce cling to the tripe for 25 min over low heat.
  - fr: Pendant ce temps, versez la farine de manioc dans une fois et demie son volume d’eau bouillante et battez-la 8 min à feu doux. Servez ce fufu, lisse et ferme, avec les tripes.
    en: Meanwhile, pour the cassava flour into one and a half times its volume of boiling water and beat for 8 min over low heat. Serve this fufu, smooth and firm, with the tripe.
    for_starch: true
