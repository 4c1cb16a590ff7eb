title: {fr: Bouillie de blé entier, en: Ghanaian wheat porridge}
summary:
  fr: Grains de blé éclatés dans du lait, que les vendeuses de bouillie proposent à côté de l’oblayo.
  en: Burst wheat grains in milk, which porridge sellers offer next to the oblayo.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
advance:
  hours: 8
  fr: Mettez les grains de blé à tremper pour la nuit.
  en: Put the wheat berries to soak for the night.
art: {vessel: bowl, plating: pool, base: porridge tan, finish: sugar}
ingredients:
  - 220 g wheat_berries
  - 1.2 l water
  - 160 ml evaporated_milk
  - 45 g brown_sugar
  - 1 pinch salt
steps:
  - fr: Donnez au blé égoutté quelques coups de mixeur, juste pour fendre les grains.
    en: Give the drained wheat a few pulses in a blender, just to crack the grains.
  - fr: Laissez-le mijoter 45 min dans l’eau avec le sel, jusqu’à ce qu’il soit gonflé et encore un peu élastique.
    en: Simmer it in the water with the salt for 45 min, until swollen and still slightly chewy.
  - fr: Incorporez le sucre roux et le lait concentré non sucré hors du feu.
    en: Stir in the brown sugar and evaporated milk off the heat.
