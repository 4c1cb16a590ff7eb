title: {fr: Naan mburu, en: Naan mburu}
aliases: [nanburu, nan mburu]
summary:
  fr: Grains de riz cuits à la vapeur dans une crème de baobab, que les chrétiens de Banjul partagent le Vendredi saint.
  en: Steamed rice granules in a baobab cream, which Banjul’s Christians share on Good Friday.
type: dessert
servings: 6
minutes: 110
festive: true
art: {vessel: bowl, plating: pool, base: porridge beige, toppings: [banana, raisin]}
ingredients:
  - 220 g rice_flour
  - 900 ml water
  - 80 g baobab_fruit_powder
  - 120 g sugar
  - 200 ml evaporated_milk
  - 2 banana
  - 40 g raisins
steps:
  - fr: Humectez la farine de riz d’un peu de l’eau et roulez-la en petits grains. Cuisez-les 25 min à la vapeur, puis séparez-les.
    en: Dampen the rice flour with a little of the water and roll it into small granules. Steam for 25 min, then separate them.
  - fr: Fouettez la poudre de fruit de baobab et le sucre dans le reste de l’eau.
    en: Whisk the baobab fruit powder and sugar into the rest of the water.
  - fr: Plongez-y les grains et les raisins secs et laissez gonfler 1 h au réfrigérateur.
    en: Stir in the granules and raisins and leave to swell in the fridge for 1 h.
  - fr: Ajoutez le lait concentré et les bananes en dés juste avant de partager.
    en: Add the evaporated milk and diced bananas just before sharing it out.
