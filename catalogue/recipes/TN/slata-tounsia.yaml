title: {fr: Salade tunisienne, en: Tunisian salad}
aliases: [slata tounsia, سلاطة تونسية]
summary:
  fr: Crudités et pomme acide hachées menu à la menthe séchée, garnies de thon, pour les repas d’été.
  en: Finely chopped raw vegetables and sharp apple with dried mint, topped with tuna, for summer meals.
type: starter
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar]
keeps: 0
art: {vessel: bowl, plating: pool, base: salad red, toppings: [tomato, cucumber, olive black], finish: herbs}
ingredients:
  - 3 tomato
  - 1 cucumber
  - 1 green_pepper
  - 0.5 onion
  - 1 apple | verte | green
  - 2 tsp dried_mint
  - 1 lemon
  - 2 tbsp olive_oil
  - 1 tin tinned_tuna
  - salt
steps:
  - fr: Coupez la pomme en dés minuscules et arrosez-la aussitôt du jus de citron.
    en: Cut the apple into minute dice and douse it at once with the lemon juice.
  - fr: Taillez de même tomates, concombre, poivron et oignon, et mélangez avec l’huile et du sel.
    en: Cut the tomatoes, cucumber, green pepper and onion the same way, and toss with the oil and salt.
  - fr: Effritez la menthe séchée par-dessus et terminez par le thon.
    en: Crumble the dried mint over the top and finish with the tuna.
