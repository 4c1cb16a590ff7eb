title: {fr: Batbouts farcis au poulet, en: Chicken-filled batbout}
aliases: [batbout maamar, بطبوط معمر]
summary:
  fr: Petits pains poches garnis de poulet aux poivrons, servis au ftour ou pour un dîner rapide.
  en: Little pocket breads filled with chicken and peppers, served at ftour or for a quick supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
occasions: [iftar]
keeps: 1
goes_with: [ma-the-menthe, ma-panache]
art: {vessel: clay, plating: pile, toppings: [turnover cream, pepper red, leaves]}
ingredients:
  - 360 g pita | à défaut de petits batbouts | standing in for small batbout
  - 400 g chicken_breast | en petits dés | finely diced
  - 1 onion | haché | chopped
  - 1 red_pepper | en dés | diced
  - 1 green_pepper | en dés | diced
  - 1 tsp ground_ginger
  - 0.5 tsp turmeric
  - 3 processed_cheese
  - 2 tbsp olive_oil
  - 80 g lettuce
  - salt
steps:
  - fr: Saisissez le poulet et l’oignon 6 min dans l’huile avec le gingembre, le curcuma et du sel.
    en: Sear the chicken and onion in the oil for 6 min with the ginger, turmeric and salt.
  - fr: Ajoutez le poivron rouge et le poivron vert et poursuivez 7 min, jusqu’à ce que la viande soit cuite à cœur.
    en: Add the red pepper and green pepper and continue for 7 min, until the meat is cooked through.
  - fr: Liez hors du feu avec le fromage fondu.
    en: Bind with the processed cheese off the heat.
  - fr: Incisez les pains pita tiédis, tapissez-les de laitue et remplissez-les à la cuillère.
    en: Slit the warmed pitta breads, line with the lettuce and spoon in the filling.
