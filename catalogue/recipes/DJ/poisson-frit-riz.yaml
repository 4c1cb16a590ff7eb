title: {fr: Poisson poêlé et riz, en: Pan-fried fish with rice}
aliases: [kalluun]
summary:
  fr: Darnes de thazard au cumin, saisies à la poêle, avec une sauce de tomate crue, un déjeuner de Djibouti-ville.
  en: Kingfish steaks seared with cumin, with a raw tomato sauce, a lunch in Djibouti City.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
goes_with: [so-basbaas]
starch: {side: mu-riz-blanc, dish: {fr: Poisson poêlé au cumin, en: Pan-fried fish with cumin}, alternatives: [sn-pain, so-baasto-cad]}
art: {vessel: plate, plating: beside, base: rice, sauce: chunky red, toppings: [fish_steak, lime]}
ingredients:
  - 4 slice kingfish
  - 3 clove garlic | pilé | crushed
  - 2 tsp cumin
  - 2 lime
  - 3 tomato
  - 1 green_chilli optional
  - 0.5 bunch fresh_coriander
  - 4 tbsp vegetable_oil
  - 320 g basmati_rice for_starch
  - salt
steps:
  - fr: Enduisez le thazard d’ail, de cumin, de sel et de la moitié du jus des citrons verts. Laissez-le 15 min au frais.
    en: Smear the kingfish with the garlic, cumin, salt and half the lime juice. Leave it in the fridge for 15 min.
  - fr: Pendant ce temps, lavez le riz, faites-le bouillir 10 min à l’eau salée, égouttez-le et laissez-le finir sous un couvercle.
    en: Meanwhile, wash the rice, boil it in salted water for 10 min, drain and let it finish under a lid.
    for_starch: true
  - fr: Hachez ensemble les tomates, le piment et la coriandre, salez et ajoutez le reste du jus.
    en: Chop the tomatoes, chilli and coriander together, season and add the rest of the juice.
  - fr: Épongez les darnes et poêlez-les 4 min par face dans l’huile bien chaude, jusqu’à ce que l’arête se détache. Servez avec la sauce crue.
    en: Blot the steaks and pan-fry in the very hot oil for 4 min a side, until the bone pulls free. Serve with the raw sauce.
