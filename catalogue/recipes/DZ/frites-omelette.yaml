title: {fr: Frites-omelette, en: Chip omelette sandwich}
aliases: [frit omlet, casse-croûte frites-omelette, فريت أومليت]
summary:
  fr: Des frites prises dans une omelette et serrées dans une baguette, le casse-croûte de tous les quartiers.
  en: Chips set in an omelette and packed into a baguette, the quick meal of every neighbourhood.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 0
art: {vessel: board, plating: beside, base: fries, toppings: [sandwich, tomato]}
ingredients:
  - 4 potato
  - 6 egg
  - 4 processed_cheese
  - 1.5 baguette
  - 1 tbsp harissa optional
  - 1 tomato | en rondelles | sliced
  - 600 ml vegetable_oil for_frying
  - 0.5 tsp salt
steps:
  - fr: Taillez les pommes de terre en bâtonnets, séchez-les et plongez-les 10 min par fournée dans l’huile à 175 °C, jusqu’à ce qu’ils soient blonds. Égouttez bien.
    en: Cut the potatoes into sticks, dry them and fry in the oil at 175 °C for 10 min per batch, until pale gold. Drain well.
  - fr: Passez les frites dans une poêle à feu moyen, versez les œufs battus et salés et parsemez de fromage.
    en: Move the chips to a frying pan over medium heat, pour on the beaten, salted eggs and dot with the cheese.
  - fr: Laissez prendre 3 min, retournez par pans et cuisez encore 2 min.
    en: Let it set for 3 min, flip in sections and cook for 2 min more.
  - fr: Frottez l’intérieur de la baguette de harissa et bourrez-la d’omelette et de tomate.
    en: Smear the inside of the baguette with harissa and cram in the omelette and tomato.
