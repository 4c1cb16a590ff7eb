title: {fr: Koko de maïs, en: Corn dough koko}
aliases: [mori koko, akasa]
summary:
  fr: Bouillie blanche tirée de la pâte à banku, parfumée au girofle, pour toute la maisonnée.
  en: A white porridge made from banku dough and scented with cloves, for the whole household.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
keeps: 1
goes_with: [gh-koose, gh-bofrot, za-sliced-bread]
art: {vessel: calabash, plating: pool, base: porridge white}
ingredients:
  - 320 g fermented_maize_dough
  - 1.2 l water
  - 3 cloves
  - 50 g sugar
  - 100 ml evaporated_milk optional
  - 1 pinch salt
steps:
  - fr: Défaites la pâte de maïs à la main dans l’eau et filtrez pour retenir le son.
    en: Break up the maize dough in the water by hand and strain out the chaff.
  - fr: Ajoutez les clous de girofle et le sel et tournez sur feu moyen jusqu’à épaississement, puis laissez mijoter 8 min.
    en: Add the cloves and salt and stir over medium heat until it thickens, then simmer for 8 min.
  - fr: Retirez les clous et servez avec le sucre et le lait concentré non sucré.
    en: Pick out the cloves and serve with the sugar and evaporated milk.
