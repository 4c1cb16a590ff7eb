title: {fr: Djissima goundeye, en: Djissima goundeye}
aliases: [riz gras noir]
summary:
  fr: Le « riz gras noir » songhaï de Tombouctou, teinté et acidulé par l’oseille séchée, arrosé de beurre au déjeuner.
  en: The Songhai “black rice” of Timbuktu, darkened and soured by dried sorrel and buttered for lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 145
frequency: regional
keeps: 1
art: {vessel: enamel, plating: crown, base: rice dark_brown, toppings: [meat]}
ingredients:
  - 200 g sorrel_leaves
  - 450 g beef | en morceaux | in pieces
  - 2 tbsp shea_butter
  - 1 tbsp soumbala
  - 30 g dried_fish | désarêté et pilé | boned and pounded
  - 1 tsp black_pepper
  - 340 g rice
  - 1 tbsp ghee
  - salt
steps:
  - fr: Étalez l’oseille en couche mince et séchez-la 45 min au four préchauffé à 100 °C, jusqu’à ce qu’elle casse, puis réduisez-la en poudre.
    en: Spread the sorrel thinly and dry it in a preheated 100 °C oven for 45 min, until brittle, then crush it to powder.
  - fr: Faites rissoler le bœuf 8 min dans le beurre de karité. Ajoutez l’oseille, le soumbala, le poisson séché, le poivre et du sel, et remuez 5 min à feu doux.
    en: Brown the beef in the shea butter for 8 min. Add the sorrel, locust beans, dried fish, pepper and salt, and stir on low heat for 5 min.
  - fr: Versez trois volumes d’eau pour un volume de riz, sans ajouter celui-ci, et cuisez 45 min à couvert et à feu doux, jusqu’à obtenir un bouillon très sombre.
    en: Add three times as much water as there is rice, by volume, keeping the rice for later. Cook, covered, on low heat for 45 min, until the broth is very dark.
  - fr: Ajoutez le riz lavé et laissez-le tout absorber, 25 min à couvert et à feu minimal. Lustrez de ghee en servant.
    en: Add the washed rice and let it absorb everything, 25 min under a lid on minimum heat. Drizzle with the ghee as you serve.
