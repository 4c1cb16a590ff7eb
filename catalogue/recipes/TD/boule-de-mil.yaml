title: {fr: Boule de mil, en: Millet boule}
aliases: [esh, éche, aiysh]
summary:
  fr: Le dôme de mil posé au milieu du plateau, base des repas tchadiens midi et soir.
  en: The dome of millet set in the middle of the tray, the base of Chadian meals at noon and at night.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: calabash, plating: beside, base: ball khaki}
ingredients:
  - 360 g millet_flour
  - 1 l water
steps:
  - fr: Faites bouillir l’eau, liez-la d’un quart de la farine de mil délayé à froid et laissez cuire 5 min.
    en: Boil the water, thicken it with a quarter of the millet flour mixed cold and let it cook for 5 min.
  - fr: Ajoutez le reste louche par louche, en tournant au bâton 12 min à feu doux, jusqu’à ce que la pâte soit compacte.
    en: Add the rest a ladle at a time, stirring with a stick for 12 min on low, until the dough is compact.
  - fr: Pressez-la dans une calebasse mouillée et retournez-la sur le plat commun.
    en: Press it into a wet calabash and invert it on to the shared dish.
