title: {fr: Tom brown au sorgho et au soja, en: Guinea corn and soya tom brown}
aliases: [Nigerian tom brown]
summary:
  fr: Bouillie fortifiante de céréales et de soja grillés, donnée le matin aux enfants qui grandissent.
  en: A fortifying porridge of roasted grains and soya, given to growing children in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 75
frequency: sometimes
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge caramel, toppings: [peanut]}
ingredients:
  - 100 g sorghum
  - 70 g millet
  - 60 g soybeans
  - 30 g roasted_peanuts
  - 1.3 l water | pour la bouillie | for the porridge
  - 3 tbsp sugar
steps:
  - fr: Faites bouillir le soja 15 min, frottez-le pour ôter les peaux et séchez-le dans un linge.
    en: Boil the soybeans for 15 min, rub off their skins and dry them in a cloth.
  - fr: Grillez-le 20 min à sec, à feu moyen, en ajoutant le sorgho et le mil à mi-parcours, jusqu’à ce que tout soit brun clair et cassant.
    en: Dry-roast them over medium heat for 20 min, adding the sorghum and millet halfway, until all is light brown and brittle.
  - fr: Laissez refroidir, broyez avec les arachides grillées et tamisez.
    en: Leave to cool, grind with the roasted peanuts and sift.
  - fr: Délayez cette poudre dans l’eau froide, portez à ébullition en fouettant et cuisez 15 min à feu doux. Ajoutez le sucre.
    en: Mix this powder into the cold water, bring to the boil, whisking, and cook over low heat for 15 min. Add the sugar.
