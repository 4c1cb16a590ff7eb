title: {fr: Mkate wa nyama, en: Mkate wa nyama}
aliases: [keema chapati]
summary:
  fr: Chausson carré à double enveloppe, farci de viande et d’œuf, cuit le soir sur les plaques de Mombasa.
  en: A double-wrapped square of mince and egg, cooked on Mombasa’s griddles in the evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: regional
occasions: [iftar]
keeps: 1
goes_with: [ke-kachumbari]
art: {vessel: enamel, plating: pile, toppings: [pancake caramel, lime, onion purple]}
ingredients:
  - 300 g wheat_flour
  - 180 ml water
  - 4 tbsp vegetable_oil
  - 300 g minced_beef
  - 15 g ginger | râpé | grated
  - 1 tsp garam_masala
  - 1 red_onion | haché | chopped
  - 1 green_chilli optional | haché | chopped
  - 4 egg
  - 1 tsp salt
steps:
  - fr: Faites une pâte souple avec la farine, l’eau, la moitié du sel et le quart de l’huile, et couvrez-la 30 min.
    en: Make a soft dough of the flour, water, half the salt and a quarter of the oil, and cover it for 30 min.
  - fr: Pendant ce temps, desséchez le bœuf haché 10 min à la poêle avec le gingembre, le garam masala et le reste du sel. Laissez-le tiédir, puis mêlez-le à l’oignon, au piment vert et aux œufs.
    en: Meanwhile, fry the minced beef dry for 10 min with the ginger, garam masala and remaining salt. Once cool, mix with the onion, green chilli and eggs.
  - fr: Étalez deux feuilles fines par personne. Pliez la première en carré sur la farce et saisissez-la 2 min par face.
    en: Roll two thin sheets per person. Fold the first into a square over the filling and sear for 2 min a side.
  - fr: Enveloppez-la de la seconde et dorez dans le reste de l’huile 3 min par face, jusqu’à ce que le centre soit ferme.
    en: Wrap it in the second and brown in the remaining oil for 3 min a side, until the centre is firm.
