title: {fr: Kourba-kourba sauce gombo, en: Kourba-kourba with okra}
aliases: [kurbakurba, touwo, pâte de mil]
summary:
  fr: Pâte de mil et sauce de gombo au soumbala, sans viande, le repas du soir dans la plupart des villages.
  en: Stiff millet porridge with a meatless okra and locust bean sauce, the evening meal in most villages.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: calabash, plating: beside, base: ball grey, sauce: okra green, toppings: [okra]}
ingredients:
  - 360 g millet_flour
  - 350 g okra
  - 1 onion
  - 2 tomato
  - 1 tbsp soumbala
  - 0.5 tsp chilli_powder
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites bouillir deux volumes d’eau pour un de farine de mil. Ajoutez celle-ci par poignées en tournant vite, puis laissez 18 min à feu doux en remuant souvent.
    en: Boil two volumes of water for one of millet flour. Add the flour by handfuls, stirring fast, then leave over low heat for 18 min, stirring often.
  - fr: Pendant ce temps, faites revenir l’oignon et les tomates hachés 5 min dans l’huile. Couvrez largement d’eau et ajoutez le soumbala, le piment et du sel.
    en: Meanwhile, fry the chopped onion and tomatoes in the oil for 5 min. Cover well with water and add the locust beans, chilli powder and salt.
  - fr: Pilez les gombos, jetez-les dans ce bouillon et cuisez 7 min en battant.
    en: Pound the okra, throw it into this broth and cook for 7 min, beating.
  - fr: Dressez la pâte à la louche mouillée et versez la sauce autour.
    en: Scoop out the porridge with a wet ladle and pour the sauce around it.
