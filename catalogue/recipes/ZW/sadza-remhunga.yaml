title: {fr: Sadza de mil, en: Pearl millet sadza}
aliases: [sadza remhunga, isitshwala senyawuthi]
summary:
  fr: Le sadza gris-vert des terres sèches du sud et de l’ouest, où le mil réussit mieux que le maïs.
  en: The grey-green sadza of the dry south and west, where millet does better than maize.
type: side
servings: 4
minutes: 25
frequency: regional
keeps: 0
art: {vessel: clay, plating: pool, base: ball khaki}
ingredients:
  - 1 l water
  - 360 g millet_flour
steps:
  - fr: Délayez une grosse poignée de farine de mil dans un peu de l’eau, versez dans le reste, frémissant, et cuisez 8 min.
    en: Mix a big handful of the millet flour into a little of the water, pour into the rest, simmering, and cook for 8 min.
  - fr: Ajoutez le reste de farine par petites quantités, en tournant, et laissez 8 min à feu doux ; il se raffermit beaucoup dans l’assiette.
    en: Stir in the remaining flour a little at a time and leave on low heat for 8 min; it firms up a good deal on the plate.
