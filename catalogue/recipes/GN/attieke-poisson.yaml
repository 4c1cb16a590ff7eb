title: {fr: Attiéké de Conakry, en: Conakry attieke}
aliases: [atchèkè]
summary:
  fr: Semoule de manioc brassée avec crudités, poisson frit et mayonnaise, le dîner de rue des jeunes de Conakry.
  en: Cassava couscous tossed with salad, fried fish and mayonnaise, the street dinner of young Conakry.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 0
goes_with: [gn-loco, gn-djindjan]
art: {vessel: enamel, plating: crown, base: couscous cream, toppings: [fish brown, cucumber, tomato, egg]}
ingredients:
  - 800 g bonga | écaillée, vidée et incisée | scaled, gutted and scored
  - 4 tbsp vegetable_oil
  - 2 egg
  - 600 g attieke
  - 1 cucumber | en dés | diced
  - 2 tomato | en dés | diced
  - 1 onion | haché | chopped
  - 2 tbsp mayonnaise optional
  - 2 tsp chilli_paste optional
  - salt
steps:
  - fr: Salez les ethmaloses et faites-les croustiller dans l’huile, 6 min de chaque côté à feu moyen-vif, jusqu’à ce que la chair se détache de l’arête.
    en: Salt the bonga and crisp them in the oil, 6 min on each side over medium-high heat, until the flesh comes away from the bone.
  - fr: Pendant ce temps, faites durcir les œufs 10 min et réchauffez l’attiéké humecté dans une passoire au-dessus de leur casserole.
    en: Meanwhile, hard-boil the eggs for 10 min and warm the dampened attieke in a sieve over their pan.
  - fr: Mélangez l’attiéké avec un peu d’huile de friture, le concombre, les tomates et l’oignon.
    en: Toss the attieke with a little of the frying oil, the cucumber, tomatoes and onion.
  - fr: Ajoutez le poisson, les œufs tranchés, la mayonnaise et la purée de piment.
    en: Top with the fish, sliced eggs, mayonnaise and chilli paste.
