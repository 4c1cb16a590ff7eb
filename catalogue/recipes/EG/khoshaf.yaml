title: {fr: Khochaf, en: Khoshaf}
aliases: [خشاف]
summary:
  fr: Fruits secs gonflés dans une eau parfumée, la première cuillerée qui rompt le jeûne.
  en: Dried fruit swollen in scented water, the first spoonful that breaks the fast.
type: dessert
servings: 6
minutes: 190
frequency: sometimes
occasions: [iftar]
keeps: 3
art: {vessel: bowl, plating: pool, sauce: clear caramel, toppings: [date, fruit_cubes orange, raisin]}
ingredients:
  - 120 g dates
  - 100 g dried_apricots
  - 80 g dried_figs
  - 50 g raisins
  - 2 tbsp sugar
  - 800 ml water | bouillante | boiling
  - 2 tsp rose_water optional
steps:
  - fr: Dénoyautez les dattes et coupez-les en deux, ainsi que les abricots et les figues.
    en: Stone and halve the dates, and halve the apricots and figs.
  - fr: Ajoutez les raisins secs et le sucre, versez l’eau et laissez reposer 1 h à couvert.
    en: Add the raisins and sugar, pour on the water and leave, covered, for 1 h.
  - fr: Parfumez d’eau de rose et rafraîchissez 2 h, jusqu’à ce que le jus soit ambré.
    en: Flavour with the rose water and chill for 2 h, until the juice is amber.
