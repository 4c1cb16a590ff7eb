title: {fr: Poulet mayo, en: Poulet mayo}
aliases: [poulet mayonnaise de Kinshasa]
summary:
  fr: Poulet grillé, découpé puis réchauffé en papillote avec mayonnaise et oignons, la vedette des nuits kinoises.
  en: Grilled chicken chopped and reheated in foil with mayonnaise and onions, the star of Kinshasa nights.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 1
goes_with: [cm-plantains-frits]
starch: {side: cd-chikwangue, dish: {fr: Poulet mayo, en: Poulet mayo}, alternatives: [cm-plantains-frits, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: sticks, sauce: creamy gold, toppings: [drumstick, onion, pepper green]}
ingredients:
  - 900 g chicken_thigh
  - 4 clove garlic
  - 20 g ginger
  - 1 stock_cube
  - 5 tbsp mayonnaise
  - 2 onion
  - 1 green_pepper
  - 1 scotch_bonnet optional
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
steps:
  - fr: Entaillez les cuisses de poulet et enduisez-les de l’ail, du gingembre et du cube pilés ensemble.
    en: Slash the chicken thighs and smear with the garlic, ginger and stock cube pounded together.
  - fr: Grillez-les 35 min à feu moyen, jusqu’à ce que la peau croustille et que le jus soit clair.
    en: Grill for 35 min over medium heat, until the skin is crisp and the juices run clear.
  - fr: Coupez-les en morceaux et mélangez-les sur une feuille d’aluminium avec la mayonnaise, les oignons, le poivron et le piment émincés.
    en: Chop them up and mix on a sheet of foil with the mayonnaise and the sliced onions, green pepper and Scotch bonnet.
  - fr: Fermez la papillote et remettez-la 12 min sur le gril.
    en: Close the foil and return it to the grill for 12 min.
  - fr: Saucez avec les bâtons de manioc.
    en: Mop up the sauce with the cassava sticks.
    for_starch: true
