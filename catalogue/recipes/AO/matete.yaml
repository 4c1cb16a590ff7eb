title: {fr: Matete, en: Matete}
aliases: [papa de fuba]
summary:
  fr: Bouillie de fuba parfumée à la cannelle et au zeste de citron, le petit-déjeuner des maisons angolaises.
  en: Maize porridge scented with cinnamon and lemon peel, breakfast in Angolan homes.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge yellow, toppings: [cinnamon, butter]}
ingredients:
  - 170 g maize_flour
  - 400 ml milk
  - 800 ml water
  - 1 cinnamon_stick
  - 0.5 lemon | pour le zeste | for the peel
  - 4 tbsp sugar
  - 15 g butter
steps:
  - fr: Parfumez l’eau en la faisant bouillir 4 min avec la cannelle et le zeste de citron.
    en: Flavour the water by boiling it for 4 min with the cinnamon and lemon peel.
  - fr: Mélangez la farine de maïs au lait froid, versez dans l’eau et tournez 15 min à feu doux.
    en: Mix the maize flour with the cold milk, pour into the water and stir for 15 min over low heat.
  - fr: Ôtez les aromates, ajoutez le sucre et laissez fondre un peu de beurre sur chaque assiette.
    en: Remove the flavourings, add the sugar and let a little butter melt on each plate.
