title: {fr: Sauce pistache à la pintade, en: Guinea fowl in egusi sauce}
aliases: [sauce pistache, pistache africaine]
summary:
  fr: Sauce onctueuse aux graines de courge africaine grillées, que les Akan réservent aux hôtes et aux fêtes.
  en: A creamy sauce of toasted melon seeds that the Akan keep for guests and feast days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce pistache à la pintade, en: Guinea fowl in egusi sauce}, alternatives: [ci-foutou-banane-nature, ci-foutou-igname-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy gold orange, toppings: [drumstick, chilli]}
ingredients:
  - 1 kg guinea_fowl | découpée | jointed
  - 160 g egusi
  - 2 tomato
  - 1 onion | haché | chopped
  - 1 tbsp tomato_paste
  - 1 scotch_bonnet optional
  - 1.1 l water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Grillez l’égousi 6 min à sec, jusqu’à ce qu’il blondisse et crépite, puis broyez-le en pâte grasse.
    en: Dry-toast the egusi for 6 min, until pale gold and popping, then grind it to an oily paste.
  - fr: Faites suer la pintade 10 min à couvert et à feu doux, avec l’oignon, le concentré de tomate, du sel et un trait d’eau.
    en: Sweat the guinea fowl for 10 min on low, covered, with the onion, tomato purée, salt and a splash of water.
  - fr: Ajoutez l’eau et les tomates entières. Après 20 min d’ébullition, écrasez les tomates avec la pâte de graines et reversez le tout.
    en: Add the water and whole tomatoes. After 20 min at the boil, mash the tomatoes with the seed paste and pour it all back.
  - fr: Joignez le piment et laissez mijoter 35 min, jusqu’à ce que la viande quitte l’os et que la sauce nappe.
    en: Drop in the Scotch bonnet and simmer for 35 min, until the meat leaves the bone and the sauce coats a spoon.
  - fr: Pendant ce temps, préparez un riz bien détaché, cuit 15 min à grande eau salée puis égoutté, pour accompagner la pintade.
    en: Meanwhile, make fluffy rice for the guinea fowl by boiling it in plenty of salted water for 15 min and draining it.
    for_starch: true
