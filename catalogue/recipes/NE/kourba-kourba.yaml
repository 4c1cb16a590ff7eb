title: {fr: Kourba-kourba sauce gombo, en: Kourba-kourba with okra}
aliases: [kurbakurba, touwo, pâte de mil]
summary:
  fr: Pâte de mil et sauce de gombo au soumbala, sans viande, le repas du soir dans la plupart des villages.
  en: Stiff millet porridge with a meatless okra and locust bean sauce, the evening meal in most villages.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
same_as: bf-to-sauce-gombo
starch: {side: ne-touwo-de-mil, dish: {fr: Sauce gombo au soumbala, en: Okra and soumbala sauce}, alternatives: [ne-touwo-de-mais, ne-touwo-de-sorgho, ng-tuwo-shinkafa]}
art: {vessel: calabash, plating: beside, base: ball grey, sauce: okra green, toppings: [okra]}
ingredients:
  - 360 g millet_flour for_starch
  - 350 g okra
  - 1 onion
  - 2 tomato
  - 1 tbsp soumbala
  - 0.5 tsp chilli_powder optional
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites revenir l’oignon et les tomates hachés 5 min dans l’huile. Couvrez largement d’eau, ajoutez le soumbala, le piment et du sel et laissez frémir 10 min.
    en: Fry the chopped onion and tomatoes in the oil for 5 min. Cover well with water, add the locust beans, chilli and salt and simmer for 10 min.
  - fr: Pendant ce temps, faites bouillir deux volumes d’eau pour un de farine de mil. Ajoutez celle-ci par poignées en tournant vite, puis laissez 18 min à feu doux en remuant souvent.
    en: Meanwhile, boil two volumes of water for one of millet flour. Add the flour by handfuls, stirring fast, then leave over low heat for 18 min, stirring often.
    for_starch: true
  - fr: Pilez les gombos, jetez-les dans le bouillon et cuisez 7 min en battant.
    en: Pound the okra, drop it into the broth and cook for 7 min, beating as it cooks.
  - fr: Dressez la pâte à la louche mouillée et versez la sauce autour.
    en: Scoop out the porridge with a wet ladle and pour the sauce around it.
    for_starch: true
