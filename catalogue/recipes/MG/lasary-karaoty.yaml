title: {fr: Lasary de légumes, en: Vegetable lasary}
aliases: [lasary karaoty, achards malgaches]
summary:
  fr: Julienne croquante au curry et au vinaigre, de tous les buffets de mariage et des pique-niques.
  en: Crunchy shredded vegetables in curry and vinegar, at every wedding buffet and picnic.
type: side
servings: 6
minutes: 60
frequency: everyday
occasions: [ceremony]
keeps: 3
art: {vessel: plate, plating: pool, base: salad yellow, toppings: [carrot, green_beans, cabbage]}
ingredients:
  - 3 carrot
  - 200 g green_beans
  - 250 g cabbage
  - 1 onion
  - 2 tsp curry_powder
  - 3 tbsp vinegar
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Fendez les haricots verts en fins biseaux, taillez les carottes en allumettes et le chou en fines lanières.
    en: Sliver the green beans on the slant, cut the carrots into matchsticks and the cabbage hair-thin.
  - fr: Chauffez l’oignon émincé et le curry 2 min dans l’huile. Faites-y sauter les haricots 5 min, puis ajoutez les autres légumes et remuez 2 min.
    en: Heat the sliced onion and curry powder in the oil for 2 min. Fry the beans in it for 5 min, then add the other vegetables and stir for 2 min.
  - fr: Hors du feu, salez, versez le vinaigre et laissez refroidir 30 min dans un plat large.
    en: Off the heat, season, pour in the vinegar and cool in a wide dish for 30 min.
