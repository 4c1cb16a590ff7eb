title: {fr: Courge aux haricots et à l’arachide, en: Pumpkin with beans and peanuts}
aliases: [umwungu]
summary:
  fr: Courge de l’enclos fondue avec des haricots et un peu d’arachide, un plat doux que les enfants mangent à la cuillère.
  en: Pumpkin from the homestead cooked down with beans and a little peanut, a mild dish that children eat with a spoon.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: bowl, plating: pool, sauce: chunky gold, toppings: [pumpkin, beans]}
ingredients:
  - 1.3 kg pumpkin
  - 1 onion | haché | chopped
  - 1 tbsp palm_oil
  - 350 ml water
  - 2 tin tinned_kidney_beans
  - 50 g peanut_flour
  - salt
steps:
  - fr: Pelez le potiron, videz-le et coupez-le en gros dés.
    en: Peel the pumpkin, scoop it clean and cut it into large dice.
  - fr: Mettez-le sur le feu avec l’oignon, l’huile de palme, l’eau et du sel, et cuisez 12 min à couvert.
    en: Set it on the heat with the onion, palm oil, water and salt, and cook with a lid for 12 min.
  - fr: Ajoutez les haricots égouttés et la poudre d’arachide. Laissez mijoter 16 min en remuant, jusqu’à ce que la moitié des dés aient fondu.
    en: Add the drained beans and ground peanuts. Simmer for 16 min, stirring, until half the dice have melted.
