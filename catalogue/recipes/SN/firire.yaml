title: {fr: Firire, en: Firire}
aliases: [firir, poisson frit sauce oignon]
summary:
  fr: Poisson frit, sauce aux oignons et salade, le dîner que l’on sauce au pain en famille.
  en: Fried fish, onion sauce and lettuce, the dinner mopped up with bread at the family table.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 0
goes_with: [sn-sauce-kaani]
starch: {side: sn-pain, dish: {fr: Firire, en: Firire}, alternatives: [ma-frites]}
art: {vessel: enamel, plating: crown, base: salad, toppings: [fish brown, onion caramel, tomato]}
ingredients:
  - 1 kg sea_bream | petites, écaillées et vidées | small, scaled and gutted
  - 3 clove garlic
  - 1 tsp black_pepper
  - 2 tbsp wheat_flour
  - 6 tbsp vegetable_oil
  - 4 onion | émincés | sliced
  - 1 tbsp mustard
  - 2 tbsp vinegar
  - 0.5 lettuce
  - 2 tomato
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Pilez l’ail avec le poivre et du sel. Incisez les dorades, séchez-les, frottez-les de ce mélange et passez-les dans la farine.
    en: Pound the garlic with the pepper and salt. Score the bream, pat them dry, rub the mixture in and dust with the flour.
  - fr: Cuisez les oignons 15 min à feu moyen dans un tiers de l’huile, à couvert, avec la moutarde et le vinaigre.
    en: Cook the onions, covered, in a third of the oil with the mustard and vinegar for 15 min over medium heat.
  - fr: Pendant ce temps, poêlez le poisson dans le reste d’huile à feu moyen-vif, 6 min par face sans le bouger, jusqu’à ce que la peau croustille et que la chair se détache de l’arête.
    en: Meanwhile, pan-fry the fish in the rest of the oil over medium-high heat for 6 min a side without moving it, until the skin is crisp and the flesh comes away from the bone.
  - fr: Tapissez un plat de laitue et de rondelles de tomate, puis posez le poisson et les oignons dessus.
    en: Line a platter with lettuce and tomato slices, then set the fish and onions on it.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
