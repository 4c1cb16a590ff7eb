title: {fr: Roz meammar au poulet, en: Roz meammar with chicken}
aliases: [roz muammar, bram roz, رز معمر]
summary:
  fr: Riz cuit au four dans le lait et la crème sous une croûte brune, la fierté des fermes du Delta.
  en: Rice baked in milk and cream under a brown crust, the pride of Delta farmhouses.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
festive: true
frequency: sometimes
keeps: 1
goes_with: [eg-salata-baladi]
art: {vessel: clay, plating: pool, base: bake caramel, toppings: [drumstick]}
ingredients:
  - 320 g short_grain_rice
  - 600 g chicken_thigh
  - 800 ml milk
  - 120 ml cream
  - 2 tbsp ghee
  - 1 tsp black_pepper
  - 1.5 tsp salt
steps:
  - fr: Frottez le poulet avec le poivre et la moitié du sel et dorez-le 10 min dans la moitié du ghee.
    en: Rub the chicken with the pepper and half the salt and brown it in half the ghee for 10 min.
  - fr: Graissez un plat en terre avec le reste, versez-y le riz lavé et le sel restant, puis enterrez-y les morceaux.
    en: Grease a clay dish with the rest, add the washed rice and remaining salt, then bury the pieces in it.
  - fr: Ajoutez le lait chaud et déposez la crème à la surface, sans mélanger.
    en: Add the hot milk and spoon the cream over the surface, without stirring.
  - fr: Cuisez 1 h au four préchauffé à 180 °C à découvert, jusqu’à obtenir une peau bien brune et un poulet cuit à l’os. Laissez reposer 10 min.
    en: Bake uncovered in a preheated oven at 180 °C for 1 h, until well browned on top and the chicken is cooked to the bone. Rest for 10 min.
