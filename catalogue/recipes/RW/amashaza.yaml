title: {fr: Amashaza n’ibirayi, en: Amashaza n’ibirayi}
aliases: [petits pois et pommes de terre]
summary:
  fr: Petits pois et pommes de terre cuits ensemble à la tomate, un dîner sans viande des hautes terres.
  en: Peas and potatoes cooked together with tomato, a meatless highland dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
art: {vessel: bowl, plating: pool, sauce: chunky orange, toppings: [potato, peas, carrot]}
ingredients:
  - 500 g peas
  - 1 kg potato
  - 1 carrot
  - 3 tomato | concassées | chopped
  - 1 onion | haché | chopped
  - 2 sprig celery
  - 3 tbsp vegetable_oil
  - 500 ml water
  - salt
steps:
  - fr: Faites fondre l’oignon, le céleri et les tomates 5 min dans l’huile.
    en: Soften the onion, celery and tomatoes in the oil for 5 min.
  - fr: Ajoutez les pommes de terre pelées en quartiers, la carotte en dés, l’eau et du sel. Faites bouillir 12 min à couvert.
    en: Add the peeled, quartered potatoes, diced carrot, water and salt. Boil covered for 12 min.
  - fr: Versez les petits pois et cuisez 9 min, jusqu’à ce que les pommes de terre s’effritent sur les bords et troublent le jus.
    en: Tip in the peas and cook for 9 min, until the potatoes fray at the edges and cloud the liquid.
