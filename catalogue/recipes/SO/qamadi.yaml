title: {fr: Qamadi, en: Qamadi}
aliases: [cambuulo qamadi]
summary:
  fr: Blé entier bouilli, mêlé de ghee et d’un peu de sucre, un souper que l’on prend avec un verre de lait.
  en: Boiled whole wheat mixed with ghee and a little sugar, a supper taken with a glass of milk.
type: main
meals: [dinner]
servings: 4
minutes: 80
frequency: sometimes
occasions: [suhoor]
keeps: 3
freezes: true
goes_with: [so-shaah]
advance:
  hours: 8
  fr: Faites tremper le blé toute la journée dans de l’eau froide.
  en: Soak the wheat berries all day in cold water.
art: {vessel: bowl, plating: pool, base: beans gold, toppings: [butter]}
ingredients:
  - 340 g wheat_berries
  - 1.4 l water
  - 3 tbsp ghee
  - 3 tbsp sugar
  - 600 ml milk
  - 0.5 tsp salt
steps:
  - fr: Rincez le blé trempé et mettez-le sur le feu avec l’eau et le sel.
    en: Rinse the soaked wheat berries and put them on the heat with the water and salt.
  - fr: Laissez-le frémir 1 h 10 sous un couvercle, jusqu’à ce que les grains se fendent et soient moelleux, puis égouttez-le.
    en: Simmer under a lid for 1 h 10, until the grains split and are soft, then drain.
  - fr: Remuez-le, brûlant, avec le ghee et le sucre. Servez le lait chaud à côté, à boire ou à verser dessus.
    en: Stir it, scalding hot, with the ghee and sugar. Serve the milk warm alongside, to drink or pour over.
