title: {fr: Kétoun, en: Ketoun}
summary:
  fr: Ragoût de taro, de manioc et de patate douce au poisson fumé, un plat ancien qui fait un dîner complet.
  en: A stew of taro, cassava and sweet potato with smoked fish, an old dish that makes a whole dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 2
art: {vessel: pot, plating: pool, sauce: smooth orange, toppings: [potato cream, cassava, smoked_fish]}
ingredients:
  - 400 g cassava
  - 400 g taro
  - 350 g sweet_potato
  - 200 g smoked_fish | sans arêtes | boned
  - 1 onion
  - 2 tomato
  - 2 bird_chilli optional
  - 3 tbsp palm_oil
  - salt
steps:
  - fr: Pelez le taro avec des gants, puis la patate douce et le manioc, dont vous ôtez la fibre centrale. Coupez-les en cubes.
    en: Peel the taro wearing gloves, then the sweet potato and the cassava, removing its core. Cut them into cubes.
  - fr: Faites bouillir le manioc et le taro 15 min à découvert et jetez l’eau.
    en: Boil the cassava and taro uncovered for 15 min and discard the water.
  - fr: Pilez l’oignon, les tomates et les piments. Ajoutez-les aux tubercules avec la patate douce, le poisson fumé, du sel et de l’eau à hauteur ; cuisez 25 min.
    en: Pound the onion, tomatoes and chillies. Add them to the roots with the sweet potato, smoked fish, salt and water to cover; cook for 25 min.
  - fr: Versez l’huile de palme et remuez 8 min à feu doux, pour que les morceaux les plus tendres épaississent le jus.
    en: Pour in the palm oil and stir on low heat for 8 min, so the softest pieces thicken the broth.
