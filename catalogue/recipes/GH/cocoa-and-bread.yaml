title: {fr: Cacao chaud et tartines, en: Hot cocoa with bread}
summary:
  fr: Le cacao du pays, bouilli et adouci au lait, que l’on appelle « tea » comme toute boisson du matin.
  en: The country’s own cocoa, boiled and softened with milk, called “tea” like every morning drink.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: cup, plating: pool, sauce: frothy brown}
ingredients:
  - 4 tbsp cocoa_powder
  - 40 g sugar
  - 800 ml water
  - 200 ml evaporated_milk
  - 8 slice sliced_bread
  - 20 g margarine
steps:
  - fr: Écrasez le cacao et le sucre avec un peu de l’eau pour faire une pâte brillante.
    en: Mash the cocoa and sugar with a little of the water to a glossy paste.
  - fr: Ajoutez le reste, faites frémir 4 min et versez le lait concentré non sucré.
    en: Add the rest, simmer for 4 min and pour in the evaporated milk.
  - fr: Servez dans de grandes tasses, avec le pain de mie tartiné de margarine.
    en: Serve in big mugs, with the sliced bread spread with margarine.
