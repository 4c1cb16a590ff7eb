title: {fr: Tagra d’anchois, en: Anchovy tagra}
aliases: [tagra chton, tagra de chtoun, تاكرا الشطون]
summary:
  fr: Anchois frais à l’origan et à l’ail, cuits dans le plat de terre du Nord pour le repas de midi.
  en: Fresh anchovies with oregano and garlic, cooked for lunch in the clay dish of the north.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 2
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Tagra d’anchois, en: Anchovy tagra}, alternatives: [dz-baguette]}
art: {vessel: clay, plating: pool, sauce: clear rust gold, toppings: [small_fish, chilli green, tomato], finish: herbs}
ingredients:
  - 650 g whitebait | anchois frais | fresh anchovies
  - 6 clove garlic | pilé | pounded
  - 1 tbsp oregano
  - 1 tbsp paprika
  - 2 tomato | en rondelles fines | thinly sliced
  - 2 green_chilli optional
  - 0.5 lemon
  - 3 tbsp olive_oil
  - 80 ml water
  - 340 g round_bread for_starch
  - salt
steps:
  - fr: Étêtez les anchois frais, ouvrez-les avec le pouce, videz-les et enlevez l’arête. Rincez les filets.
    en: Pull the heads off the fresh anchovies, open them with your thumb, gut them and lift out the bone. Rinse the fillets.
  - fr: Battez l’ail, l’origan, le paprika, l’huile, le jus de citron et l’eau avec du sel.
    en: Beat the garlic, oregano, paprika, oil, lemon juice and water together with salt.
  - fr: Couvrez de tomates le fond d’un plat en terre allant au feu ou d’une sauteuse, rangez-y les filets en écailles et nappez de cette sauce. Posez les piments dessus.
    en: Cover the base of a flameproof clay dish or sauté pan with the tomatoes, overlap the fillets on them and pour on the sauce. Lay the chillies on top.
  - fr: Cuisez 20 min à feu doux, sans remuer, jusqu’à ce qu’il ne reste que l’huile rougie.
    en: Cook over low heat for 20 min without stirring, until only reddened oil is left.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
