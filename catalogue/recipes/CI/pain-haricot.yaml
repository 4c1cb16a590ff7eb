title: {fr: Pain haricot, en: Bean baguette}
summary:
  fr: Haricots blancs à la tomate dans une baguette, pour tenir jusqu’au milieu de l’après-midi.
  en: White beans and tomato in a baguette, to keep you going until mid-afternoon.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: beside, base: baguette, sauce: beans rust, toppings: [onion]}
ingredients:
  - 1 tin tinned_white_beans
  - 1 onion | haché | chopped
  - 1 tbsp tomato_paste
  - 0.5 tsp chilli_powder optional
  - 2 tbsp vegetable_oil
  - 1 baguette
  - salt
steps:
  - fr: Laissez roussir l’oignon 6 min dans l’huile, puis ajoutez le concentré de tomate et le piment.
    en: Let the onion colour in the oil for 6 min, then add the tomato purée and chilli powder.
  - fr: Versez les haricots blancs égouttés et un fond d’eau. Salez et cuisez 8 min en en écrasant une partie, pour que la garniture se tienne.
    en: Tip in the drained white beans and a little water. Season and cook for 8 min, crushing some so that the filling holds.
  - fr: Creusez des morceaux de baguette avec le pouce et remplissez-les de haricots chauds.
    en: Hollow out pieces of baguette with your thumb and fill them with the hot beans.
