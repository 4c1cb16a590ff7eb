title: {fr: Tbikha aux blettes, en: Chard and chickpea tbikha}
aliases: [tbikhet khodra, marqa khodra, طبيخة]
summary:
  fr: Potée rouge de verdure, de navets et de pois chiches, le plat sans viande des midis d’hiver.
  en: A red pot of greens, turnips and chickpeas, the meatless dish of winter lunchtimes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 3
freezes: true
goes_with: [tn-torchi]
starch: {side: ma-pain-rond, dish: {fr: Tbikha aux blettes, en: Chard and chickpea tbikha}, alternatives: [dz-baguette]}
art: {vessel: clay, plating: pool, sauce: leafy dark_green red, toppings: [chickpeas, carrot, roots]}
ingredients:
  - 600 g chard
  - 1 bunch parsley
  - 2 turnip | en cubes | cubed
  - 2 carrot | en rondelles | sliced
  - 1 tin tinned_chickpeas | égouttés | drained
  - 1 onion | haché | chopped
  - 2 tbsp tomato_paste
  - 2 tsp harissa optional
  - 2 tsp tabil
  - 3.5 tbsp olive_oil
  - 500 ml water
  - 280 g round_bread for_starch
  - salt
steps:
  - fr: Coupez les côtes des blettes en dés ; ciselez leur vert avec le persil.
    en: Dice the chard stalks; shred the leaves with the parsley.
  - fr: Faites revenir les côtes et l’oignon 6 min dans l’huile, puis ajoutez concentré de tomate, harissa et tabil.
    en: Fry the stalks and onion in the oil for 6 min, then add the tomato purée, harissa and tabil.
  - fr: Versez navets, carottes, pois chiches et eau, salez et entassez la verdure dessus. Laissez cuire à couvert 25 min à feu doux.
    en: Tip in the turnips, carrots, chickpeas and water, season and heap the greens on top. Cook, covered, for 25 min over low heat.
  - fr: Mélangez et laissez réduire 10 min, jusqu’à ce que la sauce ne coule plus de la cuillère.
    en: Stir and reduce for 10 min, until the sauce no longer drips from the spoon.
  - fr: Servez avec de larges parts de pain.
    en: Serve with big wedges of the bread.
    for_starch: true
