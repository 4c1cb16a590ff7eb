title: {fr: Mogodu, en: Mogodu}
aliases: [mala mogodu, ulusu]
summary:
  fr: Tripes mijotées des heures presque sans rien, que les townships célèbrent chaque lundi.
  en: Tripe simmered for hours with next to nothing, celebrated in the townships every Monday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 215
frequency: everyday
keeps: 3
freezes: true
same_as: ls-likahare
starch: {side: za-stywe-pap, dish: {fr: Mogodu, en: Mogodu}, alternatives: [za-ujeqe, za-samp, za-ting]}
art: {vessel: enamel, plating: beside, base: ball white, sauce: chunky khaki, toppings: [meat beige, chilli green]}
ingredients:
  - 1 kg tripe
  - 2 onion
  - 1 stock_cube
  - 2 green_chilli optional
  - 300 g maize_flour for_starch
  - black_pepper
  - salt
steps:
  - fr: Lavez les tripes pli par pli, jusqu’à ce que l’eau soit claire, et coupez-les en bouchées.
    en: Wash the tripe fold by fold, until the water runs clear, and cut it into bite-sized pieces.
  - fr: Couvrez-les d’eau et laissez-les cuire 2 h 45 à petit feu, en complétant au besoin.
    en: Cover with water and cook on a low flame for 2 h 45, topping up as needed.
  - fr: Ajoutez les oignons hachés, le cube et du poivre, puis faites réduire 30 min à découvert, en une sauce trouble et collante. Salez et servez avec les piments verts crus, à croquer.
    en: Add the chopped onions, stock cube and black pepper, then reduce uncovered for 30 min, to a cloudy, sticky gravy. Season and serve with the raw green chillies to bite on.
  - fr: Pendant ce temps, faites un pap ferme avec la farine de maïs et deux fois son volume d’eau, 25 min à feu doux.
    en: Meanwhile, make a stiff pap from the maize flour and twice its volume of water, 25 min over low heat.
    for_starch: true
