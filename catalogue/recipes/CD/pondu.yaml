title: {fr: Pondu, en: Pondu}
aliases: [mpondu, sombe]
summary:
  fr: Feuilles de manioc pilées avec aubergine, poireau et ciboule, la marmite que l’on trouve dans chaque parcelle de Kinshasa.
  en: Cassava leaves pounded with aubergine, leek and spring onion, the pot found in every Kinshasa compound.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 115
frequency: everyday
keeps: 2
freezes: true
starch: {side: cd-chikwangue, dish: {fr: Pondu, en: Pondu}, alternatives: [cd-fufu-mais-manioc, ci-riz-blanc, cm-plantains-bouillis, cd-lituma]}
art: {vessel: enamel, plating: beside, base: sticks, sauce: leafy dark_green orange}
ingredients:
  - 900 g cassava_leaves | pilées | pounded
  - 1 aubergine
  - 1 leek
  - 1 bunch spring_onion
  - 1 green_pepper
  - 4 clove garlic
  - 7 tbsp palm_oil
  - 2 tin tinned_sardines
  - 1.3 l water
  - 6 cassava_stick for_starch | chikwangue, déjà cuits, à réchauffer à la vapeur | chikwangue, ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Mettez les feuilles de manioc dans l’eau et faites-les bouillir 40 min à découvert.
    en: Put the cassava leaves in the water and boil them uncovered for 40 min.
  - fr: Pilez ou mixez grossièrement l’aubergine pelée, le poireau, les oignons verts, le poivron et l’ail. Ajoutez-les, salez et cuisez 30 min.
    en: Pound or roughly blend the peeled aubergine, leek, spring onions, green pepper and garlic. Add them, season and cook for 30 min.
  - fr: Chauffez l’huile de palme à part et versez-la prudemment sur les feuilles.
    en: Heat the palm oil separately and pour it carefully over the leaves.
  - fr: Écrasez-y les sardines et laissez réduire 25 min à feu doux, jusqu’à ce que le pondu soit sombre et fondant.
    en: Mash in the sardines and reduce for 25 min over low heat, until the pondu is dark and soft.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec le pondu.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the pondu.
    for_starch: true
