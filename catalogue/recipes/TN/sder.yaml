title: {fr: Sder, en: Sder}
aliases: [zder, soupe de semoule aux câpres, سدر]
summary:
  fr: Soupe piquante de semoule aux câpres et à la menthe, pour les soirs froids et le ramadan, ici sans viande.
  en: A spicy semolina soup with capers and mint, for cold evenings and Ramadan, here without meat.
type: soup
meals: [dinner]
servings: 4
minutes: 35
frequency: sometimes
occasions: [iftar]
keeps: 2
goes_with: [tn-brik-oeuf]
starch: {side: dz-baguette, dish: {fr: Sder, en: Sder}, alternatives: [ma-pain-rond]}
art: {vessel: bowl, plating: pool, sauce: creamy red, toppings: [lime yellow], finish: herbs}
ingredients:
  - 110 g fine_semolina
  - 2 tbsp tomato_paste
  - 2 tsp harissa optional
  - 4 clove garlic | pilé | pounded
  - 1.5 tsp caraway | moulu | ground
  - 2 tbsp capers
  - 2 tsp dried_mint
  - 0.5 lemon
  - 3 tbsp olive_oil
  - 1.6 l water
  - 1 baguette for_starch
  - salt
steps:
  - fr: Chauffez l’huile 3 min à feu doux avec le concentré de tomate, la harissa, l’ail et le carvi. Ajoutez l’eau et faites bouillir 8 min.
    en: Heat the oil gently for 3 min with the tomato purée, harissa, garlic and caraway. Add the water and boil for 8 min.
  - fr: Laissez couler la semoule entre vos doigts dans le bouillon tout en fouettant, et cuisez 12 min à feu doux.
    en: Let the semolina run through your fingers into the broth as you whisk, and cook gently for 12 min.
  - fr: Ajoutez les câpres, la menthe séchée et le jus de citron, puis salez à votre goût.
    en: Add the capers, dried mint and lemon juice, then season to taste.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
