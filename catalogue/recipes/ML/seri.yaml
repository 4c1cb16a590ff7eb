title: {fr: Séri, en: Seri}
aliases: [malo seri, bouillie de riz malienne]
summary:
  fr: Bouillie de riz en grains, cuite à l’eau et blanchie de lait caillé, pour le matin ou un soir léger.
  en: A grainy rice porridge cooked in water and whitened with soured milk, for the morning or a light evening.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 35
frequency: everyday
occasions: [suhoor, iftar]
keeps: 1
art: {vessel: calabash, plating: pool, base: porridge white, toppings: [], finish: sugar}
ingredients:
  - 200 g broken_rice
  - 1.3 l water
  - 50 g sugar
  - 400 ml soured_milk
  - 1 pinch salt
steps:
  - fr: Mettez le riz à peine rincé dans l’eau salée et faites-le bouillir doucement 25 min à découvert, en remuant de temps en temps.
    en: Put the barely rinsed rice in the salted water and boil it gently, uncovered, for 25 min, stirring now and then.
  - fr: Tournez un fouet entre vos paumes dans la marmite pour briser une partie des grains et lier le liquide.
    en: Spin a whisk between your palms in the pot to break some of the grains and thicken the liquid.
  - fr: Ajoutez le sucre, laissez tiédir 5 min, répartissez dans des bols et arrosez de lait caillé.
    en: Add the sugar, cool for 5 min, ladle into bowls and pour the soured milk over.
