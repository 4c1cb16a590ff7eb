title: {fr: Chipsi mayai, en: Chipsi mayai}
aliases: [zege, chips mayai]
summary:
  fr: Des frites prises dans une omelette, le repas de rue préféré du pays, mangé au cure-dent.
  en: Chips set in an omelette, the country’s favourite street meal, eaten with a toothpick.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 0
goes_with: [ke-kachumbari]
art: {vessel: enamel, plating: pool, base: omelette, toppings: [chips, tomato, cabbage]}
ingredients:
  - 900 g potato
  - 700 ml vegetable_oil for_frying
  - 8 egg
  - 2 tomato
  - 100 g cabbage
  - 3 tbsp ketchup optional
  - 0.75 tsp salt
steps:
  - fr: Coupez les pommes de terre en bâtonnets épais et faites-les frire 10 min par fournée dans l’huile à 170 °C ; elles doivent rester blondes et moelleuses. Égouttez bien.
    en: Cut the potatoes into thick sticks and fry in the oil at 170 °C for 10 min per batch; they should stay pale and soft. Drain well.
  - fr: Couvrez le fond d’une petite poêle d’une portion de frites et noyez-les de leur part d’œufs battus et salés.
    en: Cover the base of a small pan with one portion of chips and flood with their share of beaten, salted egg.
  - fr: Cuisez 2 min par face en pressant, jusqu’à ce que la galette se tienne. Recommencez pour chacun.
    en: Cook for 2 min a side, pressing, until it holds together. Repeat for each person.
  - fr: Garnissez des tomates et du chou crus émincés, et zébrez de ketchup.
    en: Top with the thinly sliced raw tomatoes and cabbage, and streak with the ketchup.
