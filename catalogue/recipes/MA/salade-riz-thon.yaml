title: {fr: Salade jardinière au riz et au thon, en: Rice and tuna salad platter}
aliases: [salade composée marocaine, chlada bel rouz, شلاضة بالروز]
summary:
  fr: Un dôme de riz au thon entouré de petits tas de légumes, repas froid des grandes chaleurs.
  en: A dome of tuna rice ringed with little heaps of vegetables, a cold meal for very hot days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 1
art: {vessel: clay, plating: crown, base: rice, toppings: [egg, fruit_cubes crimson, carrot, cucumber]}
ingredients:
  - 200 g rice
  - 2 potato | en dés | diced
  - 3 carrot | en dés | diced
  - 2 beetroot | pelées, en dés | peeled, diced
  - 1 cucumber | en dés | diced
  - 1 tin tinned_tuna
  - 2 egg
  - 1 tbsp mayonnaise
  - 2 tbsp vinegar
  - 1.5 tbsp vegetable_oil
  - salt
steps:
  - fr: Cuisez les betteraves 25 min à l’eau, seules pour qu’elles ne tachent rien.
    en: Boil the beetroot for 25 min, on its own so that it stains nothing.
  - fr: Pendant ce temps, faites bouillir le riz 15 min et, à part, les carottes, les pommes de terre et les œufs 10 min. Refroidissez tout à l’eau courante.
    en: Meanwhile, boil the rice for 15 min and, separately, the carrots, potatoes and eggs for 10 min. Cool everything under running water.
  - fr: Liez le riz avec le thon et la mayonnaise, tassez-le dans un bol et démoulez-le au centre d’un plat.
    en: Bind the rice with the tuna and mayonnaise, press into a bowl and turn out in the middle of a platter.
  - fr: Disposez autour les légumes et le concombre, couleur par couleur. Arrosez d’huile battue avec le vinaigre et du sel, et ajoutez les œufs en quartiers.
    en: Arrange the vegetables and cucumber around it, colour by colour. Dress with the oil beaten with the vinegar and salt, and add the quartered eggs.
