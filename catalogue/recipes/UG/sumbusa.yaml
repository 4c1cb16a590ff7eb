title: {fr: Sumbusas aux pois, en: Pea sumbusas}
aliases: [sumbusa]
summary:
  fr: Chaussons triangulaires aux petits pois, l’en-cas à une pièce des cantines scolaires.
  en: Triangular pastries of peas, the one-coin snack of school canteens.
type: snack
meals: [breakfast]
servings: 6
minutes: 55
frequency: sometimes
occasions: [iftar]
keeps: 1
goes_with: [ke-chai]
art: {vessel: enamel, plating: pile, toppings: [triangle gold, peas]}
ingredients:
  - 400 g peas
  - 1 onion | haché | chopped
  - 2 tsp curry_powder
  - 8 filo_pastry | à la place des feuilles à samosa | in place of samosa wrappers
  - 1 tbsp wheat_flour
  - 500 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Cuisez les petits pois 8 min à l’eau, puis 5 min dans une cuillerée d’huile avec l’oignon, le curry et du sel, en les écrasant un peu.
    en: Boil the peas for 8 min, then fry for 5 min in a spoonful of the oil with the onion, curry powder and salt, crushing them a little.
  - fr: Taillez la pâte filo en bandes doubles et repliez-les en triangle sur la farce refroidie. Scellez avec la farine mouillée.
    en: Cut the filo pastry into double strips and fold them corner over corner round the cooled filling. Seal with the flour, wetted.
  - fr: Plongez 3 min par fournée dans l’huile à 175 °C, jusqu’à ce que les pointes brunissent. Égouttez bien.
    en: Drop into the oil at 175 °C for 3 min per batch, until the tips brown. Drain well.
