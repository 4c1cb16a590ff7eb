title: {fr: Qolqas, en: Kolkas}
aliases: [ol’as, colcasse aux blettes, قلقاس]
summary:
  fr: Taro en bouillon, verdi de blettes à l’ail, que les Coptes mangent pour l’Épiphanie.
  en: Taro in broth, turned green with garlicky chard, which Copts eat at Epiphany.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
frequency: sometimes
keeps: 3
goes_with: [eg-salata-baladi]
art: {vessel: bowl, plating: pool, sauce: leafy green, toppings: [potato white, meat]}
ingredients:
  - 900 g taro
  - 400 g beef | en cubes | cubed
  - 1 onion
  - 250 g chard | le vert seulement | leaves only
  - 1 bunch fresh_coriander
  - 6 clove garlic | pilées | crushed
  - 2 tbsp ghee
  - 1 lemon
  - 1.4 l water
  - salt
steps:
  - fr: Faites un bouillon avec le bœuf, l’oignon, l’eau et du sel, 1 h 15 à petits frémissements.
    en: Make a broth from the beef, onion, water and salt, simmering quietly for 1 h 15.
  - fr: Pendant ce temps, pelez le taro avec des gants, coupez-le en cubes et lavez-le à l’eau tiède avec le jus du citron pour ôter le gluant.
    en: Meanwhile, peel the taro in gloves, cube it and wash in warm water with the lemon juice to remove the slime.
  - fr: Cuisez-le 30 min dans le bouillon, jusqu’à ce qu’il soit tendre de part en part.
    en: Cook it in the broth for 30 min, until tender right through.
  - fr: Pendant ce temps, faites frire les blettes, la coriandre et l’ail 8 min dans le ghee, jusqu’à ce qu’ils foncent, et mixez-les avec un peu de bouillon.
    en: Meanwhile, fry the chard, coriander and garlic in the ghee for 8 min, until dark, and blend with a little broth.
  - fr: Versez cette purée dans la marmite et laissez bouillir 3 min.
    en: Pour this purée into the pot and boil for 3 min.
