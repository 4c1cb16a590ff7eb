title: {fr: Braaibroodjie, en: Braaibroodjie}
summary:
  fr: Sandwich au fromage, à la tomate et au chutney grillé sur les braises, servi avec les viandes du braai ou seul à midi.
  en: A cheese, tomato and chutney sandwich toasted over coals, served with the meat at a braai or on its own for lunch.
type: main
meals: [lunch]
servings: 4
minutes: 22
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, toppings: [triangle caramel, tomato, cheese yellow]}
ingredients:
  - 12 slice sliced_bread
  - 180 g hard_cheese | cheddar, râpé | Cheddar, grated
  - 3 tomato
  - 1 onion
  - 4 tbsp chutney
  - 35 g butter | mou | soft
  - black_pepper
steps:
  - fr: Tartinez de beurre une face de chaque tranche de pain ; elle ira vers le feu.
    en: Butter one side of each slice of bread; it will face the fire.
  - fr: Garnissez l’intérieur de chutney, d’oignon et de tomates en rondelles très fines, de poivre et de fromage.
    en: Fill the inside with the chutney, very thinly sliced onion and tomatoes, black pepper and cheese.
  - fr: Enfermez les sandwichs dans une grille double et tournez-les souvent 12 min sur des braises faibles ou un gril doux, jusqu’à ce que le fromage coule.
    en: Close the sandwiches in a hinged grid and turn them often for 12 min over weak coals or a low griddle, until the cheese runs.
