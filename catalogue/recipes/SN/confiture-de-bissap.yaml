title: {fr: Tartines à la confiture de bissap, en: Bread with bissap jam}
summary:
  fr: Confiture rubis de fleurs d’hibiscus, à étaler sur le pain beurré du matin. La pomme l’aide à prendre.
  en: Ruby hibiscus jam to spread on buttered bread in the morning. The apple helps it set.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 90
frequency: sometimes
keeps: 7
goes_with: [sn-kinkeliba]
art: {vessel: board, plating: pile, sauce: smooth crimson, toppings: [bread_slice, butter]}
ingredients:
  - 30 g dried_hibiscus
  - 400 ml water
  - 1 apple | râpée | grated
  - 220 g sugar
  - 2 baguette
  - 60 g butter
steps:
  - fr: Rincez l’hibiscus et cuisez-le 20 min dans l’eau avec la pomme, jusqu’à ce que les fleurs soient molles. Mixez.
    en: Rinse the hibiscus and cook it in the water with the apple for 20 min, until the flowers are limp. Blend.
  - fr: Ajoutez le sucre et faites bouillir 18 min en remuant ; une goutte doit figer sur une assiette froide.
    en: Add the sugar and boil for 18 min, stirring; a drop should set on a cold plate.
  - fr: Laissez prendre 40 min dans un pot, puis étalez sur les baguettes tartinées de beurre. Le reste se garde une semaine au frais.
    en: Leave to set in a jar for 40 min, then spread on the baguettes with the butter. The rest keeps for a week in the fridge.
