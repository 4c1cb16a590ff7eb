title: {fr: Plaatkoekies, en: Plaatkoekies}
aliases: [flapjacks, crumpets]
summary:
  fr: Petites crêpes épaisses au sirop doré, les premières que les enfants apprennent à faire le week-end.
  en: Small thick griddle cakes with golden syrup, the first thing children learn to cook at weekends.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
keeps: 1
freezes: true
art: {vessel: plate, plating: pile, toppings: [round_pancake caramel, butter], finish: syrup}
ingredients:
  - 180 g wheat_flour
  - 2 tsp baking_powder
  - 2 egg
  - 2 tbsp sugar
  - 180 ml milk
  - 20 g butter
  - 3 tbsp golden_syrup
steps:
  - fr: Faites mousser les œufs et le sucre, ajoutez le lait et le beurre fondu, puis la farine et la levure chimique.
    en: Froth the eggs and sugar, add the milk and melted butter, then the flour and baking powder.
  - fr: Laissez couler la pâte de la pointe d’une cuillère sur une poêle antiadhésive à feu moyen.
    en: Let the batter run off the tip of a spoon onto a non-stick pan over medium heat.
  - fr: Retournez après 2 min, quand les bulles crèvent, et cuisez encore 1 min. Servez sous un filet de sirop doré.
    en: Flip after 2 min, when the bubbles burst, and cook for 1 min more. Serve under a thread of golden syrup.
