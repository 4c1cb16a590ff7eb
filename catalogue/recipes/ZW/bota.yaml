title: {fr: Bota rine dovi, en: Bota rine dovi}
aliases: [bota, ilambazi]
summary:
  fr: Bouillie de maïs à la pâte d’arachide, que les enfants mangent avant l’école.
  en: Maize porridge with peanut butter, eaten by children before school.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: pool, base: porridge beige, toppings: [butter caramel]}
ingredients:
  - 170 g maize_flour
  - 1.3 l water
  - 4 tbsp peanut_paste
  - 3 tbsp sugar
  - salt
steps:
  - fr: Délayez la farine de maïs dans l’eau froide, avec un peu de sel, et remuez sur feu moyen jusqu’à épaississement.
    en: Mix the maize flour into the cold water with a little salt, and stir over medium heat until it thickens.
  - fr: Couvrez, car la bouillie éclabousse, et laissez cuire 15 min à feu doux.
    en: Cover, as the porridge spits, and cook over low heat for 15 min.
  - fr: Faites-y fondre la pâte d’arachide et le sucre, 3 min, et versez dans des assiettes pour que cela tiédisse.
    en: Melt in the peanut butter and sugar for 3 min, and pour into plates so it cools a little.
