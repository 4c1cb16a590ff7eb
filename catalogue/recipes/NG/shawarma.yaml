title: {fr: Shawarma de Lagos, en: Lagos shawarma}
aliases: [Nigerian shawarma]
summary:
  fr: Galette roulée au poulet épicé et au chou crémeux, achetée le soir en sortant du travail, ici sans la saucisse en supplément.
  en: A wrap of spicy chicken and creamy cabbage, picked up on the way home from work, here without the optional sausage.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, sauce: creamy pink, toppings: [roll cream, cabbage]}
ingredients:
  - 4 pita | grands et fins | large and thin
  - 500 g chicken_breast
  - 200 g cabbage
  - 1 carrot
  - 4 tbsp mayonnaise
  - 2 tbsp ketchup
  - 1 tsp chilli_powder optional
  - 2 tsp curry_powder
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Émincez le poulet et enrobez-le de curry, de sel et de la moitié du piment.
    en: Slice the chicken thinly and coat it in the curry powder, salt and half the chilli powder.
  - fr: Poêlez-le 10 min dans l’huile à feu assez vif, jusqu’à ce qu’il soit bien doré et cuit à cœur.
    en: Pan-fry it in the oil over fairly high heat for 10 min, until well browned and cooked through.
  - fr: Pendant ce temps, râpez le chou et la carotte et liez-les avec la mayonnaise, le ketchup et le reste du piment.
    en: Meanwhile, shred the cabbage and carrot and bind them with the mayonnaise, ketchup and remaining chilli.
  - fr: Ouvrez les pitas, garnissez-les de crudités et de poulet, puis roulez serré en rentrant les bouts.
    en: Open out the pitas, fill with the slaw and chicken, then roll tightly, tucking in the ends.
  - fr: Pressez les rouleaux 3 min dans la poêle chaude, soudure dessous.
    en: Press the wraps in the hot pan for 3 min, seam down.
