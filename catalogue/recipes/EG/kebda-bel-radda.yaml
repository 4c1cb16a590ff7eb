title: {fr: Kebda bel radda, en: Kebda bel radda}
aliases: [foie pané au son, bran-fried liver, كبدة بالردة]
summary:
  fr: Fines tranches de foie frites en croûte de son, un dîner de gargote ; la farine complète remplace ici le son.
  en: Thin slices of liver fried in a bran crust, a cookshop supper; wholemeal flour stands in for the bran here.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
goes_with: [eg-salatet-tahina, eg-salata-baladi]
starch: {side: eg-pain-baladi, dish: {fr: Kebda bel radda, en: Kebda bel radda}, alternatives: [et-dabo]}
art: {vessel: plate, plating: beside, base: chapati, toppings: [patty brown, leaves, lime]}
ingredients:
  - 500 g beef_liver | tranché très fin par le boucher | sliced very thin by the butcher
  - 80 g wholemeal_flour | ou son de blé | or wheat bran
  - 5 clove garlic
  - 2 tsp cumin
  - 0.5 tsp chilli_powder optional
  - 2 lime
  - 400 ml vegetable_oil for_frying
  - 1 bunch rocket optional
  - 4 pita for_starch
  - 0.75 tsp salt
steps:
  - fr: Pilez l’ail avec le cumin, le piment, le sel et le jus de la moitié des citrons verts. Enduisez-en le foie et attendez 8 min.
    en: Pound the garlic with the cumin, chilli, salt and the juice of half the limes. Smear it over the liver and wait for 8 min.
  - fr: Pendant ce temps, lavez la roquette et portez l’huile à 180 °C dans une poêle profonde.
    en: Meanwhile, wash the rocket and bring the oil to 180 °C in a deep frying pan.
  - fr: Pressez chaque tranche dans la farine complète, secouez-la et faites frire 3 min par fournée, jusqu’à ce que la croûte soit brune et le cœur cuit. Gare aux projections.
    en: Press each slice into the wholemeal flour, shake it and fry for 3 min per batch, until the crust is brown and the centre cooked. Mind the spitting.
  - fr: Égouttez. Servez sur la roquette, avec le reste des citrons verts en quartiers.
    en: Drain. Serve on the rocket, with the remaining limes in wedges.
  - fr: Présentez les pains pita à côté.
    en: Serve the pittas alongside.
    for_starch: true
