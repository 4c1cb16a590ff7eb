title: {fr: Belghman, en: Belghman}
aliases: [boulghman, belghmane, boulaghmane]
summary:
  fr: Farine d’orge grillée pétrie à l’eau bouillante et au beurre, provision de voyage du Sahara et repas de l’aube pendant le ramadan.
  en: Toasted barley flour worked with boiling water and butter, a Saharan travel ration and the dawn meal in Ramadan.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: sometimes
occasions: [suhoor]
keeps: 0
goes_with: [mr-zrig]
art: {vessel: clay, plating: crown, base: mash tan, toppings: [butter], finish: sugar}
ingredients:
  - 240 g barley_flour
  - 420 ml water
  - 45 g sugar
  - 2 tbsp ghee
  - 1 pinch salt
steps:
  - fr: Faites griller la farine d’orge 9 min à feu moyen en la remuant, jusqu’à obtenir une couleur de sable mouillé.
    en: Toast the barley flour over medium heat for 9 min, stirring, to the colour of wet sand.
  - fr: Faites bouillir l’eau avec le sucre et le sel, versez-la d’un coup et travaillez 3 min à la cuillère en une pâte épaisse.
    en: Boil the water with the sugar and salt, pour it on all at once and work with a spoon for 3 min to a thick paste.
  - fr: Faites un puits pour le ghee et trempez-y chaque bouchée.
    en: Make a well for the ghee and dip each mouthful in it.
