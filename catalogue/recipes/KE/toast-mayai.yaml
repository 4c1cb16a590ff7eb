title: {fr: Toast mayai, en: Toast mayai}
aliases: [tosti mayai]
summary:
  fr: Pain de mie trempé dans l’œuf et poêlé, le petit plaisir des samedis matin.
  en: Sliced bread dipped in egg and fried, the Saturday morning treat.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
goes_with: [ke-chai]
art: {vessel: plate, plating: pile, toppings: [bread_slice gold], finish: sugar}
ingredients:
  - 4 egg
  - 4 tbsp milk
  - 1 tbsp sugar
  - 2 pinch cardamom | moulue | ground
  - 8 slice sliced_bread
  - 1.5 tbsp vegetable_oil
steps:
  - fr: Fouettez dans une assiette creuse les œufs, le lait, le sucre et la cardamome.
    en: Whisk the eggs, milk, sugar and cardamom in a soup plate.
  - fr: Coupez le pain de mie en triangles et trempez-les rapidement dans ce mélange, sans les détremper.
    en: Cut the sliced bread into triangles and dip them quickly, without soaking.
  - fr: Poêlez dans l’huile à feu moyen, 2 min par face, jusqu’à ce qu’ils soient marbrés de brun.
    en: Fry in the oil over medium heat for 2 min a side, until mottled brown.
