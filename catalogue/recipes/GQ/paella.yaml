title: {fr: Paella de Malabo, en: Malabo paella}
summary:
  fr: Le riz jaune hérité de l’Espagne, au poulet et aux crevettes, des baptêmes et des repas de fin d’année.
  en: The yellow rice inherited from Spain, with chicken and prawns, for christenings and end-of-year meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 1
art: {vessel: skillet, plating: crown, base: rice yellow, toppings: [prawn, drumstick, peas, pepper]}
ingredients:
  - 360 g rice
  - 600 g chicken | en petits morceaux | in small pieces
  - 300 g prawns
  - 1 red_pepper
  - 1 onion
  - 2 tomato
  - 3 clove garlic
  - 100 g peas
  - 1 tsp turmeric
  - 1 scotch_bonnet optional
  - 4 tbsp vegetable_oil
  - 950 ml water
  - salt
steps:
  - fr: Dans une très large poêle, dorez le poulet salé 10 min dans l’huile. Ajoutez l’oignon, l’ail, le poivron et les tomates hachés et cuisez 7 min.
    en: In a very wide pan, brown the salted chicken in the oil for 10 min. Add the chopped onion, garlic, red pepper and tomatoes and cook for 7 min.
  - fr: Versez l’eau, ajoutez le curcuma et le piment entier, salez et laissez bouillir 10 min.
    en: Pour on the water, add the turmeric and whole Scotch bonnet, season and boil for 10 min.
  - fr: Répartissez le riz et les petits pois, puis cuisez 12 min à feu moyen sans remuer.
    en: Spread in the rice and peas, then cook for 12 min on medium heat, unstirred.
  - fr: Enfoncez les crevettes dans le riz, couvrez et comptez 8 min à feu doux, jusqu’à ce qu’elles soient roses. Laissez reposer 5 min.
    en: Push the prawns into the rice, cover and allow 8 min on low, until they are pink. Rest for 5 min.
