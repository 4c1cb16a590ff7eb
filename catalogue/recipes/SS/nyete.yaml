title: {fr: Nyete, en: Nyete}
summary:
  fr: Feuilles de niébé à la pâte d’arachide, le plat des jardins d’Équatoria à la saison des pluies.
  en: Cowpea leaves in peanut butter, the dish of Equatorian gardens in the rainy season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
freezes: true
starch: {side: rw-ibijumba, dish: {fr: Nyete, en: Nyete}, alternatives: [ss-asida, sd-kisra, cm-manioc-bouilli]}
art: {vessel: enamel, plating: beside, base: tubers orange, sauce: leafy khaki, toppings: []}
ingredients:
  - 500 g cowpea_leaves
  - 1 pinch bicarbonate | à la place du sel de cendre | in place of ash lye
  - 1 onion | haché | chopped
  - 110 g peanut_paste
  - 450 ml water
  - 1 kg sweet_potato for_starch | pelées, en gros morceaux | peeled, in large chunks
  - salt
steps:
  - fr: Équeutez et hachez les feuilles de niébé. Faites-les bouillir 20 min dans l’eau avec l’oignon et le bicarbonate.
    en: Stem and chop the cowpea leaves. Boil in the water with the onion and bicarbonate for 20 min.
  - fr: Pendant ce temps, cuisez les patates douces 20 min à l’eau, jusqu’à ce qu’une pointe y entre sans résistance.
    en: Meanwhile, boil the sweet potatoes for 20 min, until a knife tip slides in easily.
    for_starch: true
  - fr: Détendez la pâte d’arachide avec du jus des feuilles, reversez-la, salez et laissez mijoter 8 min.
    en: Loosen the peanut butter with liquid from the leaves, pour it back, season and let it bubble for 8 min.
  - fr: Nappez-en les patates égouttées.
    en: Spoon it over the drained sweet potatoes.
    for_starch: true
