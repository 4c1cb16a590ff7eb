title: {fr: Bouillie de maïs aux arachides, en: Mealie meal porridge with groundnuts}
aliases: [umusunga, phala]
summary:
  fr: Farine de maïs et arachides pilées cuites ensemble, la bouillie de presque tous les matins zambiens.
  en: Mealie meal and pounded peanuts cooked together, the porridge of nearly every Zambian morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge beige, toppings: [peanut], finish: sugar}
ingredients:
  - 160 g maize_flour
  - 70 g peanut_flour
  - 1.3 l water
  - 1 pinch salt
  - 3 tbsp sugar
steps:
  - fr: Mélangez à sec la farine de maïs et la poudre d’arachide, puis ajoutez l’eau tiède et le sel en fouettant.
    en: Mix the maize flour and ground peanuts dry, then whisk in the warm water and the salt.
  - fr: Tournez sur feu moyen jusqu’à l’ébullition, puis laissez cuire 20 min à feu doux, couvercle de biais.
    en: Stir over medium heat until it boils, then cook on low heat for 20 min, with the lid tilted.
  - fr: Détendez d’un peu d’eau chaude si la bouillie ne coule plus, et ajoutez le sucre.
    en: Loosen with a little hot water if the porridge no longer pours, and add the sugar.
