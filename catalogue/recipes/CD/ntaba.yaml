title: {fr: Ntaba, en: Ntaba}
aliases: [chèvre grillée, cabri grillé, ntaba ya kotumba]
summary:
  fr: Chèvre grillée, hachée en bouchées et étuvée aux oignons dans du papier, le repas de nuit des terrasses de Matonge.
  en: Grilled goat chopped small and steamed with onions in paper, the late meal on the terraces of Matonge.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
festive: true
frequency: sometimes
keeps: 2
goes_with: [cm-plantains-frits]
starch: {side: cd-chikwangue, dish: {fr: Ntaba, en: Ntaba}, alternatives: [cm-plantains-frits, cd-fufu-mais-manioc]}
art: {vessel: board, plating: beside, base: sticks, toppings: [meat brown, onion, chilli], finish: spice}
ingredients:
  - 1.1 kg goat | épaule et côtes | shoulder and ribs
  - 3 onion
  - 4 clove garlic
  - 1 stock_cube
  - 2 tbsp vegetable_oil
  - 1 tsp chilli_powder optional
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Massez la chèvre avec l’ail écrasé, la moitié de l’huile et du sel.
    en: Massage the goat with the crushed garlic, half the oil and salt.
  - fr: Grillez-la 45 min loin des braises, en la retournant, jusqu’à ce qu’elle soit bien brune.
    en: Grill it for 45 min well above the coals, turning, until deep brown.
  - fr: Débitez-la en bouchées et mélangez avec les oignons émincés, le cube émietté, le reste d’huile et un peu d’eau.
    en: Chop it into bite-sized pieces and mix with the sliced onions, crumbled stock cube, remaining oil and a little water.
  - fr: Enfermez dans du papier cuisson doublé d’aluminium et laissez 50 min au bord du gril, pour que la viande s’attendrisse.
    en: Seal in baking paper and foil and leave at the edge of the grill for 50 min, so that the meat turns tender.
  - fr: Ouvrez le paquet au milieu de la table, avec le piment en poudre à côté.
    en: Open the packet in the middle of the table, with the chilli powder beside it.
  - fr: Présentez les bâtons de manioc à côté.
    en: Serve the cassava sticks alongside.
    for_starch: true
