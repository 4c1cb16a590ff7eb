title: {fr: Naan mburu, en: Naan mburu}
aliases: [nanburu, nan mburu]
summary:
  fr: Perles de farine de riz cuites à la vapeur, puis baignées de crème de baobab, que les chrétiens de Gambie partagent le Vendredi saint.
  en: Steamed rice-flour pearls bathed in a baobab cream, which Gambian Christians share on Good Friday.
type: dessert
servings: 6
minutes: 120
festive: true
frequency: sometimes
occasions: [easter]
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge beige, toppings: [banana, raisin]}
ingredients:
  - 220 g rice_flour
  - 900 ml water
  - 80 g baobab_fruit_powder
  - 120 g sugar
  - 200 ml evaporated_milk
  - 2 banana
  - 40 g raisins optional
steps:
  - fr: Humectez peu à peu la farine de riz avec une partie de l’eau, en tournant la main à plat, jusqu’à former des perles grosses comme des grains de poivre.
    en: Dampen the rice flour little by little with some of the water, circling with a flat hand, until it forms pearls the size of peppercorns.
  - fr: Cuisez-les 25 min à la vapeur sur un linge, jusqu’à ce qu’elles ne soient plus farineuses. Arrosez-les d’un peu d’eau bouillante, séparez-les et laissez tiédir.
    en: Steam them on a cloth for 25 min, until no longer floury. Sprinkle with a little boiling water, separate them and leave to cool.
  - fr: Fouettez la poudre de fruit de baobab et le sucre dans le reste de l’eau.
    en: Whisk the baobab fruit powder and sugar into the rest of the water.
  - fr: Plongez-y les perles et les raisins secs et laissez gonfler 1 h au réfrigérateur.
    en: Stir in the pearls and raisins and leave to swell in the fridge for 1 h.
  - fr: Ajoutez le lait concentré et les bananes en dés juste avant de partager.
    en: Add the evaporated milk and diced bananas just before sharing it out.
