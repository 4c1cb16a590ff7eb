title: {fr: Concombre râpé à l’origan, en: Grated cucumber with oregano}
aliases: [feggous bel zaatar, khiar bel zaatar, خيار بالزعتر]
summary:
  fr: Concombre aigre-doux à l’origan sauvage, servi glacé pendant les étés de Fès et de Marrakech.
  en: Sweet and sour cucumber with wild oregano, served ice-cold in the summers of Fez and Marrakech.
type: starter
servings: 4
minutes: 30
frequency: sometimes
keeps: 0
art: {vessel: bowl, plating: pool, base: salad light_green, toppings: [cucumber], finish: herbs}
ingredients:
  - 2 cucumber
  - 1.5 tbsp sugar
  - 1 lemon
  - 1 tsp oregano
  - 1 pinch salt
steps:
  - fr: Pelez les concombres, râpez-les gros et pressez-les à peine.
    en: Peel the cucumbers, grate them coarsely and squeeze very lightly.
  - fr: Dissolvez le sucre et le sel dans le jus du citron et versez dessus.
    en: Dissolve the sugar and salt in the lemon juice and pour it over.
  - fr: Réduisez l’origan en poudre entre vos paumes, mélangez et laissez 20 min au réfrigérateur.
    en: Rub the oregano to a powder between your palms, mix and refrigerate for 20 min.
