title: {fr: Pain ndambé, en: Ndambe sandwich}
aliases: [mburu ndàmbe, sandwich au niébé]
summary:
  fr: La baguette aux haricots pimentés que les Dakarois emportent dans du papier journal en allant au travail.
  en: The baguette of spicy beans that people in Dakar carry to work wrapped in newspaper.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 50
frequency: everyday
keeps: 0
goes_with: [sn-cafe-touba, sn-kinkeliba]
advance:
  hours: 8
  fr: La veille au soir, couvrez le niébé d’eau froide.
  en: The night before, cover the black-eyed beans with cold water.
art: {vessel: board, plating: pile, toppings: [sandwich, beans rust]}
ingredients:
  - 150 g black_eyed_peas
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 tbsp tomato_paste
  - 1 clove garlic | écrasé | crushed
  - 0.5 tsp chilli_powder optional
  - 2 tsp vinegar
  - 1 baguette
  - salt
steps:
  - fr: Changez l’eau du niébé et cuisez-le 30 min, dont 10 min à gros bouillons, jusqu’à ce qu’il soit très tendre.
    en: Change the beans’ water and cook them for 30 min, including 10 min at a hard boil, until very soft.
  - fr: Pendant ce temps, faites confire l’oignon 8 min dans l’huile avec le concentré de tomate, l’ail et le piment.
    en: Meanwhile, cook the onion gently in the oil for 8 min with the tomato purée, garlic and chilli.
  - fr: Ajoutez les haricots égouttés, le vinaigre, du sel et un peu d’eau. Écrasez-en une partie et laissez réduire 8 min, pour que la garniture ne coule pas.
    en: Add the drained beans, vinegar, salt and a little water. Mash some of them and reduce for 8 min, so the filling will not drip.
  - fr: Coupez la baguette en portions, fendez-les et bourrez-les de ndambé chaud.
    en: Cut the baguette into lengths, split them and pack with hot ndambe.
