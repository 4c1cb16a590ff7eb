title: {fr: Salade de laitue et tomate, en: Lettuce and tomato salad}
aliases: [salada de alface]
summary:
  fr: Laitue en rubans, tomate et oignon au citron, posée près de tout ce qui est frit ou grillé.
  en: Ribbons of lettuce with tomato, onion and lemon, set beside anything fried or grilled.
type: side
servings: 4
minutes: 12
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pool, base: salad, toppings: [tomato, onion]}
ingredients:
  - 1 onion
  - 1 lemon
  - 1 lettuce
  - 3 tomato
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Émincez l’oignon et laissez-le 5 min dans le jus du citron avec du sel.
    en: Slice the onion thinly and leave it for 5 min in the lemon juice with salt.
  - fr: Lavez soigneusement la laitue, coupez-la en rubans et les tomates en demi-rondelles. Mélangez avec l’oignon, son jus et l’huile au dernier moment.
    en: Wash the lettuce carefully, cut it into ribbons and the tomatoes into half-slices. Toss with the onion, its juice and the oil at the last moment.
