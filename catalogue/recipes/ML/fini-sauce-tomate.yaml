title: {fr: Fini à la sauce tomate, en: Fonio with tomato sauce}
aliases: [foyo, fonio malien]
summary:
  fr: Fonio rendu moelleux par un peu de gombo, sous une sauce de tomates fraîches, un dîner léger, ici sans viande.
  en: Fonio softened with a little okra, under a fresh tomato sauce, a light dinner, here without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
freezes: true
starch: {side: gn-fonio-nature, dish: {fr: Sauce tomate au soumbala, en: Tomato and soumbala sauce}, alternatives: [ci-riz-blanc, ml-gnegnekini-nature]}
art: {vessel: clay, plating: beside, base: couscous cream, sauce: chunky red, toppings: [okra]}
ingredients:
  - 6 tomato | concassées | chopped
  - 5 shallot | émincées | sliced
  - 3 tbsp vegetable_oil
  - 1 tbsp soumbala
  - 1 sprig celery | haché | chopped
  - 320 g fonio for_starch | précuit | precooked
  - 4 okra for_starch | en fines rondelles | thinly sliced
  - salt
steps:
  - fr: Attendrissez les échalotes 3 min dans l’huile. Ajoutez les tomates, le soumbala écrasé, le céleri et du sel et laissez bouillonner 17 min.
    en: Soften the shallots in the oil for 3 min. Add the tomatoes, crushed locust beans, celery and salt and let it bubble for 17 min.
  - fr: Pendant ce temps, faites bouillir les gombos 5 min dans deux volumes d’eau salée pour un volume de fonio. Versez-y le fonio, couvrez, et laissez 2 min à feu doux, puis 6 min hors du feu.
    en: Meanwhile, boil the okra for 5 min in twice the fonio’s volume of salted water. Stir in the fonio, cover, and leave for 2 min on low heat, then 6 min off the heat.
    for_starch: true
  - fr: Aérez le fonio en y écrasant les gombos et servez avec la sauce.
    en: Fluff the fonio, crushing the okra through it, and serve with the sauce.
    for_starch: true
