title: {fr: Papas de milho, en: Papas de milho}
aliases: [papinha, papa de farinha]
summary:
  fr: Bouillie de maïs sucrée et relevée de citron, que l’on donne aux enfants avant l’école.
  en: Maize porridge, sweetened and sharpened with lemon, given to children before school.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge cream, toppings: [lime yellow], finish: sugar}
ingredients:
  - 180 g maize_flour
  - 1.3 l water
  - 1 pinch salt
  - 1 lemon
  - 4 tbsp sugar
steps:
  - fr: Mouillez la farine de maïs d’un peu de l’eau. Faites bouillir le reste avec le sel et un ruban de zeste du citron.
    en: Moisten the maize flour with a little of the water. Boil the rest with the salt and a ribbon of the lemon zest.
  - fr: Versez-y la farine en fouettant et laissez cuire 15 min à feu doux, jusqu’à ce que la bouillie coule en nappe.
    en: Whisk in the flour and cook on low heat for 15 min, until the porridge pours in a sheet.
  - fr: Retirez le zeste, ajoutez le sucre et un filet de jus de citron.
    en: Take out the zest and add the sugar and a squeeze of the lemon juice.
