title: {fr: Bouillie lisse de mil, en: Smooth millet porridge}
aliases: [rui]
summary:
  fr: Une bouillie de farine sans perles à rouler, citronnée, pour les matins où le moni prendrait trop de temps.
  en: A lemony flour porridge with no pearls to roll, for mornings when moni would take too long.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [ml-sho-froufrou]
art: {vessel: calabash, plating: pool, base: porridge beige}
ingredients:
  - 200 g millet_flour
  - 1.4 l water
  - 60 g sugar
  - 1 lemon
steps:
  - fr: Pendant que les deux tiers de l’eau chauffent, délayez la farine de mil dans le dernier tiers, à la main.
    en: While two thirds of the water heats, work the millet flour into the last third with your hand.
  - fr: À l’ébullition, versez ce mélange d’un trait et tournez à la louche 8 min, à feu doux, jusqu’à ce qu’il soit brillant.
    en: Once it boils, pour the mixture in all at once and stir with a ladle over low heat for 8 min, until glossy.
  - fr: Ajoutez le sucre et le jus du citron, et refroidissez chaque bol en y faisant retomber la bouillie de haut.
    en: Add the sugar and lemon juice, and cool each bowl by letting the porridge fall back into it from a height.
