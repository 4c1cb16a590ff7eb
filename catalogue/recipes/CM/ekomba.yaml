title: {fr: Ekomba, en: Ekomba}
aliases: [ekoumba, gâteau de maïs à l’arachide]
summary:
  fr: Pain vapeur de maïs, de banane mûre et d’arachide, mangé froid le matin dans le Centre et le Sud.
  en: A steamed loaf of maize, ripe banana and peanut, eaten cold in the morning in the Centre and South.
type: snack
meals: [breakfast]
servings: 6
minutes: 85
frequency: regional
keeps: 3
freezes: true
art: {vessel: leaf, plating: pile, toppings: [roll tan, parcel, peanut]}
ingredients:
  - 300 g maize_flour
  - 4 banana | très mûres | very ripe
  - 100 g peanut_paste
  - 200 ml water | tiède | warm
  - 3 banana_leaf
  - 1 pinch salt
steps:
  - fr: Écrasez les bananes avec la pâte d’arachide et le sel, puis allongez avec l’eau.
    en: Mash the bananas with the peanut butter and salt, then thin with the water.
  - fr: Ajoutez la farine de maïs pour obtenir une pâte molle et collante.
    en: Add the maize flour to make a soft, sticky dough.
  - fr: Formez des paquets allongés dans les feuilles de bananier assouplies à la flamme et rabattez les extrémités.
    en: Make long parcels in the flame-softened banana leaves and tuck in the ends.
  - fr: Cuisez 1 h à la vapeur, puis laissez raffermir 10 min hors de la marmite avant de déballer.
    en: Steam for 1 h, then let them firm up for 10 min out of the pot before unwrapping.
