title: {fr: Bota rine dovi, en: Bota rine dovi}
aliases: [bota, ilambazi]
summary:
  fr: Bouillie de maïs à la pâte d’arachide, avalée par tous les enfants avant l’école.
  en: Maize porridge with peanut butter, eaten by every child before school.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
art: {vessel: enamel, plating: pool, base: porridge beige, toppings: [butter caramel]}
ingredients:
  - 170 g maize_flour
  - 1.3 l water
  - 4 tbsp peanut_paste
  - 3 tbsp sugar
  - salt
steps:
  - fr: Démarrez la farine de maïs dans l’eau froide, avec un grain de sel, et remuez sur feu moyen jusqu’à épaississement.
    en: Start the maize flour in the cold water, with a speck of salt, and stir over medium heat until it thickens.
  - fr: Posez un couvercle et laissez crachoter 15 min.
    en: Put on a lid and let it spit away for 15 min.
  - fr: Faites-y fondre la pâte d’arachide et le sucre, 3 min, et versez dans des assiettes pour que cela tiédisse.
    en: Melt in the peanut butter and sugar for 3 min, and pour into plates so it cools a little.
