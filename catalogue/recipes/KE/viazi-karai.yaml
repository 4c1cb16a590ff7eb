title: {fr: Viazi karai, en: Viazi karai}
summary:
  fr: Pommes de terre enrobées de pâte au curcuma, frites à la sortie des écoles de Mombasa et trempées dans le tamarin.
  en: Potatoes in turmeric batter, fried at Mombasa’s school gates and dipped in tamarind.
type: snack
meals: [breakfast]
servings: 4
minutes: 50
frequency: regional
occasions: [iftar]
keeps: 0
art: {vessel: enamel, plating: pile, sauce: smooth brown, toppings: [fritter orange]}
ingredients:
  - 700 g potato | petites | small
  - 40 g tamarind
  - 300 ml water
  - 0.5 tsp chilli_powder optional
  - 100 g wheat_flour
  - 1 tsp turmeric
  - 500 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Cuisez les pommes de terre 20 min dans leur peau, pelez-les et fendez-les en deux.
    en: Boil the potatoes in their skins for 20 min, peel and halve them.
  - fr: Pendant ce temps, faites frémir le tamarin 8 min dans la moitié de l’eau avec le piment en poudre et le tiers du sel, puis tamisez.
    en: Meanwhile, simmer the tamarind for 8 min in half the water with the chilli powder and a third of the salt, then sieve.
  - fr: Fouettez la farine, le curcuma et le reste du sel et de l’eau en pâte nappante.
    en: Whisk the flour, turmeric and remaining salt and water to a coating batter.
  - fr: Enrobez-en les moitiés et faites-les frire 3 min par fournée dans l’huile à 180 °C. Trempez-les chaudes dans la sauce.
    en: Coat the halves and fry in the oil at 180 °C for 3 min per batch. Dip them in the sauce while hot.
