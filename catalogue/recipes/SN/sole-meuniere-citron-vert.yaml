title: {fr: Sole poêlée au citron vert, en: Pan-fried sole with lime}
summary:
  fr: La sole de Mbour farinée et poêlée, avec des pommes vapeur, un dîner rapide hérité des tables françaises.
  en: Mbour sole floured and pan-fried, with steamed potatoes, a quick dinner inherited from French tables.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: plate, plating: beside, base: tubers yellow, toppings: [fish gold, lime], finish: herbs}
ingredients:
  - 850 g potato | en quartiers | quartered
  - 4 sole | pelées et vidées | skinned and gutted
  - 3 tbsp wheat_flour
  - 2 tbsp vegetable_oil
  - 25 g butter
  - 2 clove garlic | haché | chopped
  - 2 lime
  - 2 tbsp parsley | haché | chopped
  - salt
steps:
  - fr: Mettez les pommes de terre à la vapeur pour 20 min.
    en: Put the potatoes on to steam for 20 min.
  - fr: Pendant ce temps, salez les soles, passez-les dans la farine et tapotez l’excédent. Poêlez-les dans l’huile à feu moyen-vif, 4 min par face.
    en: Meanwhile, salt the soles, dip them in the flour and pat off the excess. Fry in the oil over medium-high heat, 4 min a side.
  - fr: Essuyez la poêle, faites-y mousser le beurre 1 min avec l’ail et arrêtez la cuisson avec le jus des citrons verts.
    en: Wipe the pan, foam the butter with the garlic for 1 min and stop the cooking with the lime juice.
  - fr: Versez sur le poisson et les pommes de terre et parsemez de persil.
    en: Pour over the fish and potatoes and scatter with parsley.
