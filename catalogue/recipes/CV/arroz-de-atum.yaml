title: {fr: Arroz de atum, en: Arroz de atum}
summary:
  fr: Riz à la tomate et au thon en boîte, le dîner vite fait avec ce qu’on a dans le placard.
  en: Tomato rice with tinned tuna, the quick store-cupboard dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: pot, plating: crown, base: rice orange, toppings: [meat beige, peas, olive]}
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
  - 30 g green_olives optional
  - salt
steps:
  - fr: Faites revenir l’oignon et l’ail 4 min dans l’huile d’olive, puis nacrez-y le riz 1 min avec le concentré de tomate et le paprika.
    en: Fry the onion and garlic in the olive oil for 4 min, then turn the rice in it for 1 min with the tomato purée and paprika.
  - fr: Ajoutez l’eau, les petits pois et du sel, et laissez cuire à couvert 15 min à feu doux.
    en: Add the water, peas and salt, and cook, covered, for 15 min on low heat.
  - fr: Enfoncez le thon en gros éclats et les olives dans le riz et attendez 4 min, feu éteint.
    en: Push the tuna, in large flakes, and the olives into the rice and wait 4 min with the heat off.
