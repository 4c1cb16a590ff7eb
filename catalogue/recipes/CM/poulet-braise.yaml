title: {fr: Poulet braisé au pèbè, en: Grilled chicken with pèbè}
aliases: [poulet braisé camerounais]
summary:
  fr: Poulet mariné aux condiments verts et aux graines de forêt, grillé et servi la nuit avec des frites de plantain.
  en: Chicken marinated in green seasoning and forest seeds, grilled and served at night with plantain chips.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
goes_with: [cm-sauce-piment]
advance:
  hours: 4
  fr: Mixez le poireau, le céleri, l’ail, le pèbè, les graines de rondelle, le poivre blanc et du sel avec les cuillerées d’huile. Enduisez-en le poulet entaillé et gardez au frais.
  en: Blend the leek, celery, garlic, calabash nutmeg, country onion, white pepper and salt with the spoonfuls of oil. Spread over the slashed chicken and chill.
art: {vessel: enamel, plating: beside, base: fries gold, toppings: [drumstick brown, onion, tomato]}
ingredients:
  - 1.2 kg chicken | en quartiers | quartered
  - 1 leek
  - 2 sprig celery
  - 4 clove garlic
  - 4 calabash_nutmeg
  - 2 country_onion
  - 1 tsp white_pepper | de Penja | Penja
  - 2 tbsp vegetable_oil
  - 4 ripe_plantain | à peine mûres | barely ripe
  - 500 ml vegetable_oil for_frying
  - 2 tomato
  - salt
steps:
  - fr: Raclez l’excès de marinade dans une casserole, ajoutez un peu d’eau et faites-la bouillir 5 min.
    en: Scrape the spare marinade into a pan, add a little water and boil it for 5 min.
  - fr: Braisez le poulet 40 min sur un feu modéré, côté os d’abord, en le badigeonnant de marinade bouillie chaque fois que vous le retournez. Piquez la cuisse pour vérifier que le jus est clair.
    en: Grill the chicken for 40 min over a moderate fire, bone side first, basting with the boiled marinade at each turn. Pierce the thigh to check that the juices run clear.
  - fr: Pendant ce temps, pelez les plantains, taillez-les en bâtonnets et plongez-les 6 min par fournée dans la friture à 175 °C. Égouttez bien.
    en: Meanwhile, peel the plantains, cut them into batons and drop them into the frying oil at 175 °C for 6 min per batch. Drain well.
  - fr: Découpez le poulet au couperet et entourez-le des frites et des tomates en tranches.
    en: Chop the chicken with a cleaver and surround it with the chips and sliced tomatoes.
