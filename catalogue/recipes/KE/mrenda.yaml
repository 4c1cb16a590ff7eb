title: {fr: Mrenda, en: Mrenda}
aliases: [murere, apoth, murenda]
summary:
  fr: Feuilles de corète filantes cuites au lait, mangées avec un ugali brun dans l’Ouest.
  en: Slippery jute leaves cooked with milk, eaten with brown ugali in the west.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: regional
keeps: 2
starch: {side: ke-ugali-wa-wimbi, dish: {fr: Mrenda, en: Mrenda}, alternatives: [ke-ugali]}
art: {vessel: enamel, plating: beside, base: ball brown, sauce: okra dark_green}
ingredients:
  - 400 g jute_leaves | hachées | chopped
  - 270 ml water
  - 830 ml water for_starch | pour l’ugali | for the ugali
  - 1 pinch bicarbonate | à la place du sel de cendre | in place of ash lye
  - 150 ml milk
  - 1 tbsp ghee
  - 200 g finger_millet_flour for_starch
  - 140 g sorghum_flour for_starch
  - salt
steps:
  - fr: Jetez les feuilles de corète dans l’eau bouillante avec le bicarbonate. Cuisez 10 min à découvert en surveillant la mousse.
    en: Drop the jute leaves into the boiling water with the bicarbonate. Cook uncovered for 10 min, watching the froth.
  - fr: Ajoutez le lait, le ghee et du sel, et gardez 8 min à feu très doux.
    en: Add the milk, ghee and salt, and keep over very low heat for 8 min.
  - fr: Pendant ce temps, versez la farine d’éleusine et la farine de sorgho dans l’eau bouillante et malaxez 12 min, en pâte sombre et élastique.
    en: Meanwhile, pour the finger millet flour and sorghum flour into the boiling water and work for 12 min, until dark and elastic.
    for_starch: true
  - fr: Creusez chaque bouchée avec le pouce pour retenir les feuilles glissantes.
    en: Dent each mouthful with your thumb to hold the slippery leaves.
    for_starch: true
