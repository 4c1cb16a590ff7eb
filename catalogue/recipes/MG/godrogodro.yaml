title: {fr: Godrogodro, en: Godrogodro}
aliases: [godro-godro]
summary:
  fr: Gâteau dense de riz, de coco et de caramel épicé, préparé dans le Nord pour les fêtes.
  en: A dense cake of rice, coconut and spiced caramel, made in the north for celebrations.
type: dessert
servings: 8
minutes: 135
festive: true
frequency: regional
occasions: [ceremony]
keeps: 3
art: {vessel: plate, plating: pool, base: cake caramel, toppings: [coconut]}
ingredients:
  - 300 g rice_flour
  - 200 g sugar
  - 600 ml coconut_milk
  - 300 ml water
  - 1 vanilla_pod
  - 1 tsp cinnamon
  - 0.5 tsp nutmeg
  - 1 tbsp vegetable_oil
steps:
  - fr: Faites fondre le sucre à sec 6 min, jusqu’à obtenir un caramel roux. Décuisez-le avec l’eau chaude, à bout de bras, et ajoutez la vanille grattée, la cannelle et la muscade.
    en: Melt the sugar in a dry pan for 6 min, to a russet caramel. Loosen it with the hot water, at arm’s length, and add the scraped vanilla, cinnamon and nutmeg.
  - fr: Délayez la farine de riz dans presque tout le lait de coco, versez dans le caramel et tournez 12 min à feu doux, jusqu’à obtenir une pâte lourde.
    en: Mix the rice flour with most of the coconut milk, pour into the caramel and stir over low heat for 12 min, to a heavy paste.
  - fr: Lissez dans un moule enduit d’huile, nappez du reste de lait de coco et enfournez 40 min à 180 °C (four préchauffé).
    en: Smooth into a tin coated with the oil, cover with the remaining coconut milk and bake in a preheated oven at 180 °C for 40 min.
  - fr: Patientez 1 h avant de couper en carrés.
    en: Wait 1 h before cutting into squares.
