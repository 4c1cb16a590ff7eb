title: {fr: Ugali brun, en: Brown ugali}
aliases: [ugali wa wimbi, ugali ya wimbi]
summary:
  fr: L’ugali sombre et rassasiant de l’ouest du Kenya, fait d’éleusine et de sorgho.
  en: The dark, filling ugali of western Kenya, made from finger millet and sorghum.
type: side
servings: 4
minutes: 25
frequency: regional
keeps: 1
art: {vessel: calabash, plating: pool, base: ball dark_brown}
ingredients:
  - 850 ml water
  - 220 g finger_millet_flour
  - 140 g sorghum_flour
steps:
  - fr: Mêlez la farine d’éleusine à la farine de sorgho et faites-les tomber en trois fois dans l’eau en ébullition, en brassant après chaque ajout.
    en: Blend the finger millet flour with the sorghum flour and drop them into the boiling water in three lots, stirring after each.
  - fr: Réduisez le feu et rabattez la pâte sur elle-même pendant 12 min ; elle est cuite quand un doigt mouillé n’y colle plus.
    en: Turn down the heat and fold the dough over on itself for 12 min; it is cooked when a wet finger no longer sticks to it.
  - fr: Tassez-la dans un bol et renversez-la sur le plat.
    en: Pack it into a bowl and invert it onto the dish.
