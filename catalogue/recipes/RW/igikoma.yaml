title: {fr: Igikoma, en: Igikoma}
aliases: [bouillie de sorgho rwandaise]
summary:
  fr: Bouillie de sorgho et de maïs à boire, gardée au chaud dans un thermos pour le matin et les jeunes mères.
  en: A drinking porridge of sorghum and maize, kept hot in a flask for mornings and for new mothers.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
goes_with: [rw-amandazi]
art: {vessel: cup, plating: pool, base: porridge brown}
ingredients:
  - 120 g sorghum_flour
  - 50 g maize_flour
  - 300 ml milk
  - 3 tbsp sugar
  - 1.1 l water
steps:
  - fr: Faites une pâte fluide avec la farine de sorgho, la farine de maïs et un tiers de l’eau, froide.
    en: Make a runny paste with the sorghum flour, maize flour and a third of the water, cold.
  - fr: Versez-la dans le reste de l’eau en ébullition et fouettez jusqu’à la reprise des bouillons.
    en: Pour it into the rest of the water, boiling, and whisk until it bubbles again.
  - fr: Laissez cuire 15 min à feu doux, ajoutez le lait et le sucre, et servez dans de grandes tasses.
    en: Cook for 15 min over low heat, add the milk and sugar, and serve in big mugs.
