title: {fr: Corn tchap, en: Corn chaff}
aliases: [cornchaff, corntchap]
summary:
  fr: Maïs et haricots mijotés ensemble à l’huile rouge, le plat des internats et des grandes tablées du Nord-Ouest.
  en: Maize and beans stewed together in red oil, the food of boarding schools and big households in the North-West.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 140
frequency: everyday
keeps: 3
freezes: true
advance:
  hours: 10
  fr: Faites tremper séparément le maïs concassé et les haricots rouges.
  en: Soak the samp and the kidney beans in separate bowls.
art: {vessel: enamel, plating: pool, base: beans yellow, sauce: beans rust orange, toppings: [beans]}
ingredients:
  - 350 g samp
  - 300 g kidney_beans
  - 120 g smoked_fish | sans arêtes | boned
  - 3 tbsp ground_crayfish
  - 2 onion
  - 2 tomato
  - 20 g ginger
  - 1 scotch_bonnet optional
  - 5 tbsp palm_oil
  - salt
steps:
  - fr: Égouttez les haricots et faites-les bouillir 10 min à gros bouillons dans une eau neuve.
    en: Drain the beans and boil them hard for 10 min in fresh water.
  - fr: Joignez le maïs égoutté, couvrez largement d’eau et cuisez 1 h 30 à feu moyen, jusqu’à ce que les deux soient tendres. Ajoutez ou retirez de l’eau pour qu’elle affleure les grains.
    en: Add the drained samp, cover well with water and cook for 1 h 30 over medium heat, until both are tender. Add or pour off water so that it barely covers them.
  - fr: Faites revenir les oignons, les tomates, le gingembre et le piment hachés 8 min dans l’huile de palme.
    en: Fry the chopped onions, tomatoes, ginger and Scotch bonnet in the palm oil for 8 min.
  - fr: Versez cette friture dans la marmite avec le poisson fumé effeuillé, la poudre de crevettes et du sel.
    en: Tip this into the pot with the flaked smoked fish, ground crayfish and salt.
  - fr: Laissez mijoter 20 min à feu doux en remuant, jusqu’à ce que le jus devienne crémeux.
    en: Simmer for 20 min over low heat, stirring, until the liquid turns thick and velvety.
