title: {fr: Shaah, en: Shaah}
aliases: [shaah bigays, thé somalien]
summary:
  fr: Thé noir très sucré aux épices pilées, servi sans lait au goûter de l’asariya.
  en: Very sweet black tea with pounded spices, served without milk at the afternoon asariya.
type: drink
servings: 4
minutes: 15
frequency: everyday
occasions: [iftar]
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear rust, toppings: [cinnamon]}
ingredients:
  - 6 cardamom | gousses | pods
  - 4 cloves
  - 1 cinnamon_stick
  - 10 g ginger
  - 800 ml water
  - 4 tbsp sugar
  - 3 tsp black_tea
steps:
  - fr: Concassez au mortier la cardamome, le girofle, la cannelle et le gingembre.
    en: Bruise the cardamom, cloves, cinnamon and ginger in a mortar.
  - fr: Faites-les bouillir 8 min avec l’eau et le sucre.
    en: Boil them with the water and sugar for 8 min.
  - fr: Ajoutez le thé noir, coupez le feu après 2 min et passez dans une théière.
    en: Add the black tea, turn off the heat after 2 min and strain into a pot.
