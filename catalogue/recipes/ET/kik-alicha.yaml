title: {fr: Kik alicha, en: Kik alicha}
aliases: [ater kik alicha, yekik alicha]
summary:
  fr: Pois cassés jaunes au curcuma et au gingembre, la sauce douce des repas de carême.
  en: Yellow split peas with turmeric and ginger, the mild stew of Lenten meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
freezes: true
goes_with: [et-senig-karia]
starch: {side: et-injera-achetee, dish: {fr: Kik alicha, en: Kik alicha}, alternatives: [et-injera, et-dabo]}
art: {vessel: basket, plating: beside, base: flatbread, sauce: beans yellow, toppings: [chilli green]}
ingredients:
  - 200 g split_peas | jaunes | yellow
  - 900 ml water
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 4 clove garlic | haché | chopped
  - 15 g ginger | râpé | grated
  - 0.5 tsp turmeric
  - 1 green_chilli optional
  - 6 injera for_starch
  - salt
steps:
  - fr: Lavez les pois cassés et faites-les bouillir dans l’eau 35 min en écumant.
    en: Wash the split peas and boil them in the water for 35 min, skimming off the foam.
  - fr: Pendant ce temps, attendrissez l’oignon dans l’huile 8 min à feu doux, sans le colorer, puis ajoutez l’ail, le gingembre et le curcuma.
    en: Meanwhile, soften the onion in the oil over low heat for 8 min without browning, then add the garlic, ginger and turmeric.
  - fr: Versez-y les pois et leur eau. Poursuivez 25 min à petit feu, jusqu’à ce que la moitié soit en purée.
    en: Tip in the peas and their water. Cook gently for 25 min more, until half of them have turned to purée.
  - fr: Salez et parfumez du piment vert épépiné en lanières.
    en: Season and flavour with strips of deseeded green chilli.
  - fr: Servez avec les injeras.
    en: Serve with the injera.
    for_starch: true
