title: {fr: Chou au curry et posho, en: Curried cabbage with posho}
aliases: [emboga, fried cabbage]
summary:
  fr: Chou jauni au curry avec poivron et tomate, le souper des fins de mois.
  en: Cabbage yellowed with curry powder, green pepper and tomato, supper at the end of the month.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
same_as: ke-kabichi
starch: {side: ug-posho, dish: {fr: Chou au curry, en: Curried cabbage}, alternatives: [tz-wali-mweupe, rw-ibijumba]}
art: {vessel: calabash, plating: beside, base: ball, sauce: leafy gold, toppings: [pepper, tomato]}
ingredients:
  - 750 g cabbage
  - 3 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 1 green_pepper | en lanières | in strips
  - 3 tomato | hachées | chopped
  - 2 tsp curry_powder
  - 900 ml water for_starch | pour le posho | for the posho
  - 350 g maize_flour for_starch
  - salt
steps:
  - fr: Faites grésiller l’oignon et le poivron vert 3 min dans l’huile, puis écrasez-y les tomates et le curry pendant 5 min.
    en: Sizzle the onion and green pepper in the oil for 3 min, then mash in the tomatoes and curry powder for 5 min.
  - fr: Taillez le chou aussi fin que possible, enrobez-le de sauce, salez et cuisez 10 min à demi couvert, jusqu’à ce qu’il soit souple.
    en: Shave the cabbage as finely as you can, coat it in the sauce, add salt and cook half covered for 10 min, until limp.
  - fr: Pendant ce temps, faites bouillir l’eau, ajoutez la farine de maïs et écrasez-la au bâton 15 min sur feu moyen. Coupez ce posho en tranches.
    en: Meanwhile, boil the water, add the maize flour and crush it with a stick for 15 min over medium heat. Cut this posho into slabs.
    for_starch: true
