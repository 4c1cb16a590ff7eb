title: {fr: Poulet mhammer, en: Chicken mhammer}
aliases: [djaj mhamer, djaj bel daghmira, poulet des mariages, دجاج محمر, دجاج بالدغميرة]
summary:
  fr: Le poulet entier des noces, braisé puis doré au four et nappé de daghmira, une compotée d’oignons au foie.
  en: The whole wedding chicken, braised, browned in the oven and coated in daghmira, an onion and liver reduction.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 120
festive: true
frequency: sometimes
occasions: [ceremony, eid_fitr]
keeps: 3
freezes: true
goes_with: [ma-zaalouk, ma-taktouka, ma-frites]
starch: {side: ma-pain-rond, dish: {fr: Poulet mhammer, en: Chicken mhammer}, alternatives: [ma-khobz, dz-baguette]}
advance:
  hours: 8
  fr: Mixez l’ail, la coriandre, la pulpe du citron confit, le gingembre, le curcuma, le safran et du sel. Enduisez-en le poulet jusque sous la peau et réservez au frais.
  en: Blend the garlic, coriander, preserved lemon flesh, ginger, turmeric, saffron and salt. Coat the chicken, under the skin too, and refrigerate.
art: {vessel: clay, plating: pool, sauce: onion caramel gold, toppings: [whole_chicken, olive purple, lime yellow]}
ingredients:
  - 1.7 kg chicken | entier | whole
  - 100 g chicken_liver
  - 8 onion | hachés fin | finely chopped
  - 5 clove garlic
  - 0.5 bunch fresh_coriander
  - 1 preserved_lemon
  - 1 tbsp ground_ginger
  - 1 tsp turmeric
  - 2 pinch saffron
  - 1 tbsp smen
  - 4 tbsp vegetable_oil
  - 100 g green_olives optional
  - 250 ml water
  - 500 g round_bread for_starch
  - salt
steps:
  - fr: Couchez le poulet ficelé sur les oignons dans une marmite, avec l’huile, les foies et l’eau. Braisez 50 min à couvert et à feu assez doux, en le retournant délicatement.
    en: Lay the trussed chicken on the onions in a pot with the oil, livers and water. Braise, covered, over fairly low heat for 50 min, turning it carefully.
  - fr: Sortez-le. Écrasez les foies dans la sauce et faites-la réduire 40 min en remuant souvent, jusqu’à ce que l’huile se sépare d’une purée ambrée.
    en: Lift it out. Mash the livers into the sauce and reduce for 40 min, stirring often, until the oil separates from an amber purée.
  - fr: "Pendant ce temps, badigeonnez le poulet de smen et rôtissez-le 25 min au four préchauffé à 220 °C : la peau doit être rousse et le jus clair."
    en: Meanwhile, brush the chicken with the smen and roast in a preheated oven at 220 °C for 25 min; the skin should be russet and the juices clear.
  - fr: Entourez-le de sauce, puis parez-le des olives et de l’écorce du citron.
    en: Surround it with the sauce, then dress it with the olives and lemon rind.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
