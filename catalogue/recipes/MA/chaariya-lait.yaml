title: {fr: Vermicelles au lait, en: Vermicelli in milk}
aliases: [chaariya bel hlib, شعرية بالحليب]
summary:
  fr: Cheveux d’ange dans du lait sucré à la cannelle, que les enfants réclament matin et soir.
  en: Angel hair in sweet cinnamon milk, which children ask for morning and evening.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: bowl, plating: pool, base: noodles cream, toppings: [cinnamon], finish: spice}
ingredients:
  - 240 g vermicelli
  - 1 l milk
  - 400 ml water
  - 2 tbsp sugar
  - 15 g butter
  - 0.5 tsp cinnamon
  - 1 pinch salt
steps:
  - fr: Brisez les vermicelles dans l’eau bouillante avec le sel et le beurre, et laissez-les ramollir 3 min.
    en: Break the vermicelli into the boiling water with the salt and butter, and let it soften for 3 min.
  - fr: Versez le lait et le sucre et cuisez 6 min à feu doux, en démêlant à la fourchette.
    en: Add the milk and sugar and cook gently for 6 min, teasing the strands apart with a fork.
  - fr: Servez encore bien liquide, sous un voile de cannelle.
    en: Serve while still quite runny, under a veil of cinnamon.
