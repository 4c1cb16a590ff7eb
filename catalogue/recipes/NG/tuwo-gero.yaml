title: {fr: Tuwo de mil, en: Tuwo gero}
aliases: [tuwon gero, millet swallow]
summary:
  fr: Pâte gris-vert de petit mil, celle de l’extrême Nord, où il pousse mieux que le maïs.
  en: A grey-green pearl millet swallow from the far North, where millet grows better than maize.
type: side
servings: 4
minutes: 25
frequency: regional
keeps: 1
same_as: ml-to-de-mil
art: {vessel: calabash, plating: beside, base: ball khaki}
ingredients:
  - 360 g millet_flour
  - 1.2 l water
steps:
  - fr: Lissez une poignée de farine de mil dans un peu d’eau froide et troublez-en le reste de l’eau, mise à bouillir.
    en: Smooth a handful of the millet flour in a little cold water and use it to cloud the rest of the water, set to boil.
  - fr: Épaississez avec toute la farine en remuant 5 min, puis laissez prendre 10 min à couvert, à petit feu. Servez en quenelles.
    en: Thicken with all the flour, stirring for 5 min, then let it firm up under a lid on a low flame for 10 min. Serve in oval scoops.
