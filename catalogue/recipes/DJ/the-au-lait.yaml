title: {fr: Shaah djiboutien, en: Djiboutian shaah}
aliases: [shah, thé au lait]
summary:
  fr: Thé très sucré à la cardamome et au lait en poudre, vendu au thermos à l’ombre des arcades.
  en: Very sweet cardamom tea made with milk powder, sold from flasks in the shade of the arcades.
type: drink
servings: 4
minutes: 15
frequency: everyday
occasions: [iftar]
keeps: 0
art: {vessel: cup, plating: pool, sauce: creamy caramel}
ingredients:
  - 6 cardamom | gousses | pods
  - 0.5 cinnamon_stick
  - 800 ml water
  - 4 tbsp sugar
  - 1 tbsp black_tea
  - 6 tbsp milk_powder
steps:
  - fr: Concassez la cardamome et la cannelle et mettez-les à bouillir 5 min avec le sucre et presque toute l’eau.
    en: Crack the cardamom and cinnamon and boil them for 5 min with the sugar and nearly all the water.
  - fr: Jetez-y le thé noir et laissez-le foncer 3 min.
    en: Throw in the black tea and let it darken for 3 min.
  - fr: Délayez le lait en poudre dans l’eau restante, versez, ramenez au frémissement et passez.
    en: Mix the milk powder with the remaining water, pour it in, return to a simmer and strain.
