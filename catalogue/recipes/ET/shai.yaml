title: {fr: Shai aux épices, en: Spiced shai}
aliases: [shai, thé éthiopien]
summary:
  fr: Thé ambré sans lait, infusé dans une eau aux épices et servi en petits verres toute la journée.
  en: Amber tea without milk, brewed in spiced water and served in small glasses all day.
type: drink
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear rust, toppings: [cinnamon]}
ingredients:
  - 800 ml water
  - 1 cinnamon_stick
  - 4 cloves
  - 3 cardamom | gousses | pods
  - 2 tsp black_tea
  - 2 tbsp sugar
steps:
  - fr: Faites frémir l’eau 10 min avec le bâton de cannelle, les clous de girofle et la cardamome.
    en: Simmer the water for 10 min with the cinnamon stick, cloves and cardamom.
  - fr: Éteignez, ajoutez le thé noir et laissez reposer 2 min à couvert seulement, pour qu’il reste clair.
    en: Turn off the heat, add the black tea and cover for just 2 min, so it stays bright.
  - fr: Répartissez le sucre dans les verres et filtrez par-dessus.
    en: Divide the sugar between the glasses and strain over it.
