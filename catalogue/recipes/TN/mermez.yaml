title: {fr: Mermez tunisien, en: Tunisian mermez}
aliases: [mirmiz, مرمز]
summary:
  fr: Mouton, pois chiches et beaucoup d’oignons en sauce rouge, un ragoût familial de Tunis.
  en: Mutton, chickpeas and plenty of onions in a red sauce, a family stew from Tunis.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 3
freezes: true
goes_with: [tn-slata-tounsia]
starch: {side: dz-baguette, dish: {fr: Mermez tunisien, en: Tunisian mermez}, alternatives: [ma-pain-rond]}
art: {vessel: plate, plating: beside, base: baguette, sauce: onion red, toppings: [meat, chickpeas, chilli green]}
ingredients:
  - 600 g lamb
  - 5 onion | en lamelles | in thick slices
  - 1 tin tinned_chickpeas | égouttés | drained
  - 2 tomato | en quartiers | quartered
  - 3 green_chilli optional | doux | mild
  - 2 tbsp tomato_paste
  - 2 tsp paprika
  - 2 tsp tabil
  - 2 tbsp olive_oil
  - 650 ml water
  - 1 baguette for_starch
  - salt
steps:
  - fr: Dorez l’agneau 8 min dans l’huile avec le tabil et du sel. Ajoutez le concentré, le paprika et l’eau, et laissez cuire à couvert 50 min à feu doux.
    en: Brown the lamb in the oil for 8 min with the tabil and salt. Add the tomato purée, paprika and water, and cook, covered, for 50 min over low heat.
  - fr: Versez les oignons et les pois chiches et laissez 20 min à feu doux ; les oignons doivent s’attendrir sans disparaître.
    en: Tip in the onions and chickpeas and leave over low heat for 20 min; the onions should soften without vanishing.
  - fr: Posez tomates et piments à la surface et laissez cuire 12 min à découvert.
    en: Rest the tomatoes and chillies on the surface and cook for 12 min, uncovered.
  - fr: Pendant ce temps, coupez la baguette et garnissez-en une corbeille.
    en: Meanwhile, cut up the baguette and fill a basket with it.
    for_starch: true
