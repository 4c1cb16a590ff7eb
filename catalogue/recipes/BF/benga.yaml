title: {fr: Benga, en: Benga}
aliases: [riz haricot, benga au riz]
summary:
  fr: Niébé et riz cuits ensemble, arrosés d’huile à l’oignon, le déjeuner que Ouagadougou surnomme « béton armé ».
  en: Beans and rice cooked together and dressed with onion oil, the lunch that Ouagadougou calls “reinforced concrete”.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: crown, base: rice tan, toppings: [beans, onion caramel, chilli]}
ingredients:
  - 260 g black_eyed_peas
  - 160 g rice
  - 1 pinch potash
  - 1.4 l water
  - 2 onion | émincés | sliced
  - 4 tbsp vegetable_oil
  - 1 tsp chilli_powder optional
  - salt
steps:
  - fr: Lavez le niébé et donnez-lui 10 min de forte ébullition dans l’eau. Ajoutez la potasse et continuez 30 min à feu moyen.
    en: Wash the beans and boil them hard for 10 min in the water. Add the potash and continue over medium heat for 30 min.
  - fr: Quand les grains sont presque tendres, ajoutez le riz, du sel et, au besoin, de l’eau pour les recouvrir d’un doigt. Couvrez et cuisez 25 min à feu doux, jusqu’à absorption.
    en: When they are nearly tender, add the rice, salt and, if needed, water to cover by a finger’s width. Cover and cook on low for 25 min, until dry.
  - fr: Pendant ce temps, laissez les oignons roussir 10 min dans l’huile, à feu moyen.
    en: Meanwhile, brown the onions in the oil over medium heat for 10 min.
  - fr: Arrosez chaque assiette d’huile et d’oignons et posez le piment sur le bord.
    en: Spoon the oil and onions over each plate and put the chilli powder on the rim.
