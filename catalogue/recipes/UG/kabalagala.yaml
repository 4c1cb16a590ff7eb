title: {fr: Kabalagala, en: Kabalagala}
aliases: [Ugandan pancakes]
summary:
  fr: Palets frits de banane et de manioc, d’origine nubienne, qui ont donné leur nom à un quartier de Kampala.
  en: Fried rounds of banana and cassava, Nubian in origin, that gave their name to a district of Kampala.
type: snack
meals: [breakfast]
servings: 6
minutes: 45
frequency: sometimes
keeps: 2
goes_with: [ke-chai]
art: {vessel: basket, plating: pile, toppings: [biscuit brown, banana]}
ingredients:
  - 4 banana | presque noires | almost black
  - 300 g cassava_flour
  - 1 pinch black_pepper
  - 500 ml vegetable_oil for_frying
steps:
  - fr: Malaxez les bananes à la main, puis ajoutez le poivre et assez de farine de manioc pour que la pâte ne colle plus.
    en: Squash the bananas by hand, then add the black pepper and enough cassava flour to stop the dough sticking.
  - fr: Étalez-la à 7 mm sur le reste de farine et découpez des ronds avec un verre.
    en: Roll it 7 mm thick on the remaining flour and stamp out rounds with a glass.
  - fr: Faites-les frire dans l’huile à 170 °C, 3 min par face et par fournée, jusqu’à obtenir un brun acajou. Égouttez bien.
    en: Fry in the oil at 170 °C for 3 min a side per batch, until mahogany brown. Drain well.
