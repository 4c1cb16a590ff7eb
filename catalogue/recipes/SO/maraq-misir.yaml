title: {fr: Lentilles corail au xawaash, en: Red lentils with xawaash}
aliases: [maraq misir]
summary:
  fr: Lentilles fondues à la tomate et à la coriandre, un dîner sans viande que l’on ramasse avec des galettes.
  en: Lentils melted with tomato and coriander, a meatless supper scooped up with flatbread.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
freezes: true
goes_with: [so-basbaas]
starch: {side: so-kimis, dish: {fr: Lentilles corail au xawaash, en: Red lentils with xawaash}, alternatives: [mu-riz-blanc, et-dabo, so-canjeero-nature]}
art: {vessel: bowl, plating: beside, base: chapati, sauce: smooth orange, toppings: [lime]}
ingredients:
  - 230 g red_lentils
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 3 clove garlic | pilées | crushed
  - 2 tsp xawaash
  - 2 tbsp vegetable_oil
  - 750 ml water | bouillante | boiling
  - 0.5 bunch fresh_coriander optional
  - 1 lime
  - 4 chapati for_starch
  - salt
steps:
  - fr: Faites frire ensemble l’oignon, l’ail, les tomates et le xawaash 5 min dans l’huile.
    en: Fry the onion, garlic, tomatoes and xawaash together in the oil for 5 min.
  - fr: Ajoutez les lentilles lavées et l’eau, et laissez-les cuire 18 min à petits bouillons, jusqu’à ce qu’elles tombent en purée.
    en: Add the washed lentils and the water, and cook at a low bubble for 18 min, until they drop into a purée.
  - fr: Salez, puis finissez avec la coriandre hachée et le jus du citron vert.
    en: Add salt, then finish with the chopped coriander and the lime juice.
  - fr: Servez avec les chapatis chauds.
    en: Serve with the hot chapatis.
    for_starch: true
