title: {fr: Poulet sauce sésame, en: Chicken in sesame sauce}
summary:
  fr: Dans l’Est et la Boucle du Mouhoun, le sésame grillé remplace l’arachide dans la sauce des jours de fête.
  en: In the east and the Mouhoun bend, toasted sesame takes the place of peanut in the feast-day sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
art: {vessel: calabash, plating: beside, base: rice, sauce: creamy tan, toppings: [drumstick], finish: sesame}
ingredients:
  - 900 g chicken | découpé | jointed
  - 120 g sesame_seeds
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 1 tbsp soumbala
  - 1 tbsp vegetable_oil
  - 750 ml water
  - 300 g rice
  - salt
steps:
  - fr: Blondissez le sésame 5 min à la poêle et pilez-le chaud, jusqu’à ce qu’il devienne pâteux.
    en: Toast the sesame in a pan for 5 min and pound it while hot, until pasty.
  - fr: Raidissez le poulet 8 min dans l’huile avec l’oignon, puis ajoutez les tomates et le soumbala.
    en: Seal the chicken in the oil with the onion for 8 min, then add the tomatoes and locust beans.
  - fr: Versez le sésame délayé dans l’eau. Salez et mijotez 35 min, jusqu’à ce que la sauce soit liée et le jus du poulet clair.
    en: Pour in the sesame mixed with the water. Season and simmer for 35 min, until the sauce binds and the chicken juices run clear.
  - fr: Pendant ce temps, faites bouillir le riz 15 min ; égouttez-le et rangez le poulet dessus.
    en: Meanwhile, boil the rice for 15 min; drain it and arrange the chicken on top.
