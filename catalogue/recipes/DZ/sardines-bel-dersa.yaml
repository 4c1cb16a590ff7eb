title: {fr: Sardines bel dersa, en: Sardines bel dersa}
aliases: [serdine bel dersa, سردين بالدرسة]
summary:
  fr: Sardines ouvertes, frottées d’ail et de piment puis frites, comme à la Pêcherie d’Alger à midi.
  en: Butterflied sardines rubbed with garlic and chilli, then fried as at Algiers fish market at noon.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 0
goes_with: [ma-frites, dz-zroudia-mchermla]
starch: {side: dz-baguette, dish: {fr: Sardines bel dersa, en: Sardines bel dersa}, alternatives: [dz-kesra-nature, ma-pain-rond]}
art: {vessel: plate, plating: pile, toppings: [small_fish gold, lime yellow, onion]}
ingredients:
  - 800 g sardine | vidées, ouvertes, sans arête | gutted, butterflied and boned
  - 5 clove garlic
  - 2 tsp cumin
  - 2 tsp paprika
  - 0.5 tsp chilli_powder optional
  - 1 tbsp vinegar
  - 60 g wheat_flour
  - 300 ml vegetable_oil for_frying
  - 1 lemon
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Écrasez l’ail avec le cumin, le paprika, le piment, le vinaigre et du sel.
    en: Crush the garlic with the cumin, paprika, chilli, vinegar and salt.
  - fr: Tartinez-en la chair des sardines et laissez-les s’imprégner 10 min.
    en: Spread this on the flesh of the sardines and let it sink in for 10 min.
  - fr: Passez-les dans la farine, tapotez-les et faites-les frire dans l’huile à 180 °C, 2 min par face et par fournée. Égouttez bien.
    en: Dip them in the flour, tap off the excess and fry in the oil at 180 °C, 2 min a side per batch. Drain well.
  - fr: Servez-les croustillantes, avec le citron.
    en: Serve them while crisp, with the lemon.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
