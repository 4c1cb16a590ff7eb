title: {fr: Alloco nature, en: Plain alloco}
summary:
  fr: Dés de plantain très mûr frits, sans sauce, à côté d’un poisson ou d’un poulet braisé.
  en: Fried dice of very ripe plantain, with no relish, to go beside grilled fish or chicken.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [plantain caramel]}
ingredients:
  - 4 ripe_plantain | bien tachés de noir | well spotted with black
  - 500 ml vegetable_oil for_frying
  - 1 pinch salt
steps:
  - fr: Épluchez les plantains, coupez-les en quatre dans la longueur, puis en dés, et ajoutez le sel.
    en: Strip the plantains, quarter them lengthways, cut across into dice and add the salt.
  - fr: Laissez-les roussir dans l’huile chauffée à 170 °C, 6 min par fournée, en les séparant à l’écumoire. Égouttez dans une passoire.
    en: Let them turn russet in the oil, heated to 170 °C, for 6 min per batch, nudging them apart with a skimmer. Drain in a colander.
