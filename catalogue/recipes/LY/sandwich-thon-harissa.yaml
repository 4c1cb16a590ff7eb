title: {fr: Pain au thon et à la harissa, en: Tuna and harissa roll}
aliases: [khubza bil tun, خبزة بالتن والهريسة]
summary:
  fr: Du thon et de la harissa dans du pain frais, le petit-déjeuner à emporter et le souper sans cuisine des Libyens.
  en: Tuna and harissa in fresh bread, Libya’s takeaway breakfast and no-cook supper.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
art: {vessel: board, plating: pile, sauce: smooth red, toppings: [sandwich, olive]}
ingredients:
  - 1.5 baguette
  - 2 tin tinned_tuna
  - 4 tsp harissa optional
  - 2 tbsp olive_oil
  - 40 g green_olives optional | en rondelles | sliced
steps:
  - fr: Partagez la baguette en portions et entaillez-les sur le côté sans séparer les moitiés.
    en: Divide the baguette into portions and slit each along the side, leaving the halves joined.
  - fr: Arrosez la mie d’huile et étalez-y la harissa, en épargnant les parts des enfants.
    en: Drizzle the crumb with the oil and smear on the harissa, sparing the children’s portions.
  - fr: Égouttez le thon, effeuillez-le dans le pain, ajoutez les olives et refermez en serrant.
    en: Drain the tuna, flake it into the bread, add the olives and squeeze shut.
