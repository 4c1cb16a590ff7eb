title: {fr: Poto-poto, en: Poto-poto}
aliases: [bouillie de maïs congolaise]
summary:
  fr: Bouillie de maïs enrichie d’arachide pilée et de lait, le premier repas des enfants avant l’école.
  en: Maize porridge enriched with pounded peanut and milk, the children’s first meal before school.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
goes_with: [cd-mikate]
art: {vessel: bowl, plating: pool, base: porridge beige, finish: sugar}
ingredients:
  - 160 g maize_flour
  - 50 g peanut_flour
  - 4 tbsp milk_powder
  - 4 tbsp sugar
  - 1.3 l water
steps:
  - fr: Délayez à froid la farine de maïs et la poudre d’arachide dans l’eau.
    en: Stir the maize flour and ground peanuts into the water while it is cold.
  - fr: Amenez à ébullition en tournant, puis laissez cuire 15 min à tout petit feu.
    en: Bring to the boil, stirring, then cook for 15 min over the lowest heat.
  - fr: Mélangez le lait en poudre au sucre pour qu’il ne fasse pas de grumeaux, et fouettez-les dans la bouillie.
    en: Mix the milk powder with the sugar so that it will not go lumpy, and whisk them into the porridge.
