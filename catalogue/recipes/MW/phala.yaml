title: {fr: Phala la mgaiwa, en: Phala la mgaiwa}
aliases: [phala]
summary:
  fr: Bouillie de maïs complet bien sucrée, premier repas de la journée dans tout le pays.
  en: Well-sweetened wholegrain maize porridge, the first meal of the day across the country.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: porridge cream, finish: sugar}
ingredients:
  - 1.4 l water
  - 200 g maize_flour | complète | wholegrain
  - 4 tbsp brown_sugar
  - 4 tbsp milk_powder
  - salt
steps:
  - fr: Tiédissez l’eau et répandez-y la farine de maïs avant qu’elle ne bouille, pour éviter les grumeaux.
    en: Warm the water and scatter in the maize flour before it boils, to avoid lumps.
  - fr: Salez à peine et laissez cuire 20 min en remuant de temps à autre, jusqu’à ce que le son soit tendre.
    en: Barely salt it and cook for 20 min, stirring now and again, until the bran is soft.
  - fr: Mélangez le sucre roux et le lait en poudre, et fouettez-les dans la bouillie hors du feu.
    en: Mix the brown sugar and milk powder, and whisk them into the porridge off the heat.
