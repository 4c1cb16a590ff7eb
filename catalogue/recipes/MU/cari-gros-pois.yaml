title: {fr: Cari gros pois, en: Butter bean curry}
aliases: [kari gro pwa]
summary:
  fr: Pois du Cap crémeux au massala, l’un des sept caris servis sur feuille aux mariages hindous.
  en: Creamy butter beans in masala, one of the seven curries served on a leaf at Hindu weddings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
occasions: [ceremony]
keeps: 3
freezes: true
goes_with: [mu-achard-legumes, mu-chatini-coco]
starch: {side: mu-riz-blanc, dish: {fr: Cari gros pois, en: Butter bean curry}, alternatives: [mu-farata-nature]}
advance:
  hours: 10
  fr: Faites tremper les pois du Cap jusqu’à ce que leur peau se détende.
  en: Soak the butter beans until their skins loosen.
art: {vessel: leaf, plating: beside, base: rice, sauce: beans gold, toppings: [chilli green]}
ingredients:
  - 220 g lima_beans
  - 1 onion | haché | chopped
  - 3 clove garlic | écrasées | crushed
  - 2 sprig curry_leaves
  - 2 tbsp curry_powder
  - 1 tomato | hachée | chopped
  - 2 tbsp vegetable_oil
  - 260 g basmati_rice for_starch
  - salt
steps:
  - fr: Dans une eau renouvelée, faites bouillir fort les pois du Cap 10 min sans couvercle, puis doucement 35 min. Égouttez.
    en: In fresh water, boil the butter beans hard for 10 min with no lid, then gently for 35 min. Drain.
  - fr: Faites frire l’oignon, l’ail et les feuilles de curry 4 min dans l’huile, puis le curry en poudre et la tomate 4 min.
    en: Fry the onion, garlic and curry leaves in the oil for 4 min, then the curry powder and tomato for 4 min.
  - fr: Ajoutez les pois, du sel et de l’eau à niveau, et laissez 15 min, jusqu’à ce que leurs bords fondent.
    en: Add the beans, salt and water to their level, and leave for 15 min, until their edges melt.
  - fr: Pendant ce temps, faites cuire le riz 11 min à gros bouillons dans de l’eau salée et passez-le. Versez le cari dessus.
    en: Meanwhile, cook the rice at a rolling boil in salted water for 11 min and strain. Pour the curry over it.
    for_starch: true
