title: {fr: Matooke sauce arachide, en: Matooke with groundnut sauce}
aliases: [matooke, binyebwa, ebinyeebwa, g-nut sauce]
summary:
  fr: Bananes vertes étuvées et pressées dans leurs feuilles, sous une sauce rose d’arachide, le repas par excellence du Buganda.
  en: Green bananas steamed and pressed in their leaves under a pink peanut sauce, the defining meal of Buganda.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 130
frequency: everyday
keeps: 3
freezes: true
goes_with: [ke-terere]
starch: {side: ug-matooke-nature, dish: {fr: Sauce arachide, en: Groundnut sauce}, alternatives: [rw-ibijumba, ug-posho, tz-wali-mweupe]}
art: {vessel: leaf, plating: beside, base: mash yellow, sauce: creamy tan}
ingredients:
  - 14 green_banana for_starch
  - 3 banana_leaf for_starch
  - 160 g peanut_flour | d’arachides crues à peau rouge | from raw red-skinned nuts
  - 700 ml water
  - 1 onion | haché | chopped
  - 1 tomato | hachée | chopped
  - salt
steps:
  - fr: Pelez les bananes vertes, ficelez-les dans les feuilles de bananier et posez le paquet sur une grille, au-dessus d’un fond d’eau. Étuvez 1 h à couvert.
    en: Peel the green bananas, tie them in the banana leaves and set the bundle on a rack over a little water. Steam, covered, for 1 h.
    for_starch: true
  - fr: Délayez la poudre d’arachide dans l’eau, portez à ébullition en tournant, ajoutez l’oignon, la tomate et du sel, et laissez mijoter 35 min.
    en: Mix the ground peanuts with the water, stir to the boil, add the onion, tomato and salt, and simmer for 35 min.
  - fr: "Pendant ce temps, les mains protégées d’un torchon, pétrissez le paquet pour écraser les bananes. Remettez-le 40 min à la vapeur : la purée devient jaune d’or."
    en: Meanwhile, with a cloth to protect your hands, knead the bundle to mash the bananas. Steam for another 40 min, until the mash is golden yellow.
    for_starch: true
  - fr: Ouvrez les feuilles à table et nappez chaque part de sauce.
    en: Open the leaves at the table and ladle sauce over each helping.
    for_starch: true
