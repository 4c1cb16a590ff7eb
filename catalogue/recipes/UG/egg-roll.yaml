title: {fr: Egg roll ougandais, en: Ugandan egg roll}
summary:
  fr: Œuf dur caché dans une boule de purée frite, vendu en vitrine pour le thé du matin.
  en: A boiled egg hidden in a ball of fried mash, sold from glass cases for morning tea.
type: snack
meals: [breakfast]
servings: 4
minutes: 60
frequency: sometimes
keeps: 1
goes_with: [ke-chai]
art: {vessel: plate, plating: pile, toppings: [fritter gold, egg]}
ingredients:
  - 650 g potato | pelées | peeled
  - 5 egg
  - 0.5 tsp curry_powder
  - 3 tbsp wheat_flour
  - 700 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Faites bouillir les pommes de terre 20 min, avec un œuf par personne pendant la seconde moitié. Battez à part ce qui reste d’œuf.
    en: Boil the potatoes for 20 min, with an egg per person for the second half. Beat the remaining egg separately.
  - fr: Écrasez-les bien sèches avec le curry et du sel, et laissez refroidir 15 min.
    en: Mash them very dry with the curry powder and salt, and cool for 15 min.
  - fr: Enrobez de purée chaque œuf écalé, roulez dans la farine, puis dans l’œuf battu.
    en: Pack mash round each shelled egg, roll in the flour, then in the beaten egg.
  - fr: Faites dorer 4 min par fournée dans l’huile à 185 °C. Égouttez bien.
    en: Fry until golden, 4 min per batch in the oil at 185 °C. Drain well.
