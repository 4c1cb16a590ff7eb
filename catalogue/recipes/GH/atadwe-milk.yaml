title: {fr: Atadwe milk, en: Atadwe milk}
aliases: [tiger nut pudding]
summary:
  fr: Entremets soyeux de souchet, épaissi au riz, l’un des rares desserts traditionnels de la côte.
  en: A silky tiger nut pudding thickened with rice, one of the coast’s few traditional desserts.
type: dessert
servings: 6
minutes: 100
frequency: rare
keeps: 1
advance:
  hours: 8
  fr: Faites tremper ensemble, au frais, le souchet lavé et le riz.
  en: Soak the washed tiger nuts and the rice together in the fridge.
art: {vessel: bowl, plating: pool, sauce: creamy beige}
ingredients:
  - 280 g tiger_nuts
  - 60 g rice
  - 850 ml water
  - 70 g sugar
  - 1 pinch salt
steps:
  - fr: Égouttez le souchet et le riz, mixez-les longuement avec l’eau et exprimez tout le liquide à travers une mousseline.
    en: Drain the tiger nuts and rice, blend at length with the water and squeeze all the liquid through muslin.
  - fr: Ajoutez le sucre et le sel et tournez 12 min à feu doux, jusqu’à ce que la cuillère laisse un sillon.
    en: Add the sugar and salt and stir on low for 12 min, until the spoon leaves a furrow.
  - fr: Coulez en coupelles et faites prendre 1 h 15 au froid.
    en: Pour into small dishes and chill for 1 h 15 to set.
