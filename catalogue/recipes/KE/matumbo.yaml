title: {fr: Matumbo, en: Matumbo}
aliases: [matumbo fry]
summary:
  fr: Tripes bouillies puis frites au gingembre, le plat de viande des petits budgets.
  en: Tripe boiled, then fried with ginger, the meat dish for a small budget.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 150
frequency: everyday
keeps: 3
freezes: true
goes_with: [ke-terere, ke-kachumbari]
starch: {side: ke-ugali, dish: {fr: Matumbo, en: Matumbo}, alternatives: [ke-chapati-nature]}
art: {vessel: clay, plating: beside, base: ball, sauce: chunky orange, toppings: [meat beige, pepper green]}
ingredients:
  - 700 g tripe | nettoyées | cleaned
  - 2 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 20 g ginger | râpé | grated
  - 3 tomato | hachées | chopped
  - 1 green_pepper | en dés | diced
  - 1 tsp curry_powder
  - 800 ml water for_starch | pour l’ugali | for the ugali
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Blanchissez les tripes 5 min, jetez l’eau, coupez-les en carrés et recuisez-les 1 h 45 à l’eau salée, jusqu’à ce qu’elles soient souples.
    en: Blanch the tripe for 5 min, discard the water, cut into squares and boil again in salted water for 1 h 45, until supple.
  - fr: Égouttez et faites-les dorer 8 min dans l’huile avec les oignons et le gingembre.
    en: Drain and brown in the oil for 8 min with the onions and ginger.
  - fr: Ajoutez les tomates, le poivron vert et le curry, et laissez cuire à couvert 15 min à feu doux.
    en: Add the tomatoes, green pepper and curry powder, and cook, covered, for 15 min over low heat.
  - fr: Pendant ce temps, versez la farine de maïs en pluie dans l’eau bouillante et travaillez-la 12 min à la spatule. Servez cet ugali avec les tripes brûlantes.
    en: Meanwhile, sprinkle the maize flour into the boiling water and work it with a paddle for 12 min. Serve this ugali with the tripe piping hot.
    for_starch: true
