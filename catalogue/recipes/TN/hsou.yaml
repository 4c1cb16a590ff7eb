title: {fr: Hsou, en: Hsou}
aliases: [h’sou, sder]
summary:
  fr: Velouté piquant de semoule aux câpres et à la menthe, avalé les matins froids ou contre un rhume.
  en: A hot semolina soup with capers and mint, swallowed on cold mornings or against a chill.
type: soup
meals: [breakfast]
servings: 4
minutes: 30
art: {vessel: bowl, plating: pool, sauce: creamy red, toppings: [lime yellow], finish: herbs}
ingredients:
  - 150 g fine_semolina
  - 2 tbsp tomato_paste
  - 2 tsp harissa
  - 4 clove garlic | pilé | pounded
  - 1.5 tsp caraway | moulu | ground
  - 2 tbsp capers
  - 2 tsp dried_mint
  - 0.5 lemon
  - 3 tbsp olive_oil
  - 1.6 l water
  - salt
steps:
  - fr: Chauffez 3 min l’huile avec le concentré de tomate, la harissa, l’ail et le carvi. Ajoutez l’eau et faites bouillir 8 min.
    en: Heat the oil for 3 min with the tomato paste, harissa, garlic and caraway. Add the water and boil for 8 min.
  - fr: Laissez couler la semoule entre vos doigts dans le bouillon tout en fouettant, et cuisez 12 min à feu doux.
    en: Let the semolina run through your fingers into the broth as you whisk, and cook gently for 12 min.
  - fr: Ajoutez câpres, menthe séchée et jus de citron, puis salez à votre goût.
    en: Add the capers, dried mint and lemon juice, then season to taste.
