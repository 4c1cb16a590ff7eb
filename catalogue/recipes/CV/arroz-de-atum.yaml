title: {fr: Arroz de atum, en: Arroz de atum}
summary:
  fr: Riz au thon en boîte des conserveries de São Nicolau, le dîner de placard de toutes les familles.
  en: Rice with tinned tuna from the São Nicolau cannery, every family’s store-cupboard dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: pot, plating: crown, base: rice orange, toppings: [smoked_fish beige, peas, olive]}
ingredients:
  - 1 onion | haché | chopped
  - 2 clove garlic | haché | chopped
  - 2 tbsp olive_oil
  - 2 tbsp tomato_paste
  - 1 tsp paprika
  - 310 g rice
  - 680 ml water | bouillante | boiling
  - 120 g peas
  - 2 tin tinned_tuna | égoutté | drained
  - 30 g green_olives
  - salt
steps:
  - fr: Faites revenir l’oignon et l’ail 4 min dans l’huile d’olive, puis nacrez-y le riz 1 min avec le concentré de tomate et le paprika.
    en: Fry the onion and garlic in the olive oil for 4 min, then turn the rice in it for 1 min with the tomato paste and paprika.
  - fr: Ajoutez l’eau, les petits pois et du sel, et couvrez 15 min à feu doux.
    en: Add the water, peas and salt, and cover for 15 min on low heat.
  - fr: Enfoncez le thon en gros éclats et les olives dans le riz et attendez 4 min, feu éteint.
    en: Push the tuna, in large flakes, and the olives into the rice and wait 4 min with the heat off.
