title: {fr: Zitumbuwa, en: Zitumbuwa}
aliases: [chitumbuwa]
summary:
  fr: Galettes de banane et de maïs à la croûte granuleuse, achetées sur le chemin de l’école.
  en: Banana and maize fritters with a gritty crust, bought on the way to school.
type: snack
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: pile, toppings: [patty brown, banana]}
ingredients:
  - 4 banana | très mûres | very ripe
  - 160 g maize_flour
  - 1 tbsp sugar
  - 300 ml vegetable_oil for_frying
  - 0.25 tsp salt
steps:
  - fr: Pilez les bananes avec la farine de maïs, le sucre et le sel. Attendez 10 min que la farine s’hydrate.
    en: Pound the bananas with the maize flour, sugar and salt. Wait 10 min for the flour to soften.
  - fr: Tapotez de petites galettes dans votre paume humide.
    en: Pat out small cakes on your damp palm.
  - fr: Faites-les frire dans l’huile à feu moyen, 3 min par face et par fournée, jusqu’à obtenir un brun soutenu.
    en: Fry them in the oil over medium heat, 3 min on each side per batch, to a rich brown.
