title: {fr: Touwo de mil, en: Millet tuwo}
aliases: [tuwon hatsi, pâte de mil]
summary:
  fr: La pâte de mil du soir au Niger, dressée à la louche avant de recevoir sa sauce.
  en: Niger’s evening millet paste, ladled out ready for its sauce.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
same_as: ml-to-de-mil
art: {vessel: calabash, plating: beside, base: ball khaki}
ingredients:
  - 360 g millet_flour
  - 1.3 l water
steps:
  - fr: Faites une crème avec une poignée de farine de mil et un peu de l’eau. Versez-la dans le reste de l’eau en ébullition et laissez-la prendre 5 min.
    en: Make a cream with a handful of the millet flour and a little of the water. Pour it into the rest of the water as it boils and let it thicken for 5 min.
  - fr: Ajoutez toute la farine restante en tournant vivement au bâton, couvrez et laissez 15 min à feu très doux, en remuant deux fois.
    en: Add all the remaining flour, stirring it briskly with a stick, cover and leave on very low heat for 15 min, stirring twice.
  - fr: Rangez le touwo dans le plat, une louche mouillée après l’autre.
    en: Lay the tuwo in the dish, one wet ladleful after another.
