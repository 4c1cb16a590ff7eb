title: {fr: Ibitumbura, en: Ibitumbura}
aliases: [beignets burundais]
summary:
  fr: Grosses boules de pâte frite à la mie serrée, empilées dans la vitrine des boutiques pour le thé du matin.
  en: Big, close-crumbed balls of fried dough, stacked in kiosk windows for morning tea.
type: snack
meals: [breakfast]
servings: 6
minutes: 55
frequency: everyday
keeps: 2
freezes: true
goes_with: [rw-icyayi]
art: {vessel: basket, plating: pile, toppings: [bun brown]}
ingredients:
  - 420 g wheat_flour
  - 70 g sugar
  - 1 sachet baking_powder
  - 1 egg
  - 190 ml milk
  - 1 l vegetable_oil for_frying
steps:
  - fr: Creusez un puits dans la farine mêlée de sucre et de levure chimique, et versez-y l’œuf et le lait.
    en: Make a well in the flour mixed with the sugar and baking powder, and pour in the egg and milk.
  - fr: Rassemblez en une pâte tendre, laissez-la se détendre 15 min, puis roulez des boules grosses comme un petit œuf.
    en: Gather into a soft dough, let it relax for 15 min, then roll balls the size of a small egg.
  - fr: Faites-les frire 9 min par fournée dans l’huile à 160 °C. Elles sont cuites peu après s’être fendues.
    en: Fry for 9 min per batch in the oil at 160 °C. They are done soon after they crack open.
