title: {fr: Pasticcio des snacks, en: Snack-bar pasticcio}
aliases: [pasticcio marocain, pastitchio, باستيتشيو]
summary:
  fr: Gratin de frites, de poulet et de béchamel, le plat préféré des lycéens dans les snacks de Casablanca.
  en: A bake of chips, chicken and white sauce, the students’ favourite in Casablanca snack bars.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 1
art: {vessel: enamel, plating: pool, base: bake gold, toppings: [olive black], finish: herbs}
ingredients:
  - 900 g potato | en frites | cut into chips
  - 400 g chicken_breast | en dés | diced
  - 1 tsp paprika
  - 30 g butter
  - 25 g wheat_flour
  - 450 ml milk
  - 120 g hard_cheese | râpé | grated
  - 1 tsp oregano
  - 750 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Séchez les pommes de terre et faites-les frire 10 min par fournée dans l’huile à 175 °C. Égouttez et salez.
    en: Dry the potatoes and fry them in the oil at 175 °C for 10 min per batch. Drain and season.
  - fr: Faites sauter le poulet au paprika 7 min dans le beurre, jusqu’à ce qu’il soit cuit à cœur.
    en: Sauté the chicken with the paprika in the butter for 7 min, until cooked through.
  - fr: Poudrez de farine, versez le lait peu à peu et remuez 5 min pour obtenir une sauce nappante.
    en: Dust with the flour, add the milk little by little and stir for 5 min to a coating sauce.
  - fr: Versez sur les frites dans un plat, couvrez de fromage et d’origan et gratinez 12 min au four préchauffé à 220 °C.
    en: Pour over the chips in a dish, cover with the cheese and oregano and brown in a preheated oven at 220 °C for 12 min.
