title: {fr: Maboké de capitaine, en: Nile perch maboké}
aliases: [maboké, maboke à l’oseille]
summary:
  fr: Capitaine étuvé en feuilles avec de l’oseille et du piment, la sortie du week-end au bord du fleuve.
  en: Nile perch steamed in leaves with sorrel and chilli, the weekend treat on the river bank.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
festive: true
frequency: sometimes
keeps: 1
starch: {side: cm-manioc-bouilli, dish: {fr: Maboké de capitaine, en: Nile perch maboké}, alternatives: [cd-chikwangue, cd-fufu-de-manioc]}
art: {vessel: leaf, plating: beside, base: tubers white, sauce: clear khaki, toppings: [fish_steak, leaves, chilli]}
ingredients:
  - 800 g capitaine | en darnes | in steaks
  - 80 g sorrel_leaves
  - 1 onion
  - 3 clove garlic
  - 2 green_chilli optional
  - 1 tbsp vegetable_oil
  - 4 banana_leaf
  - 900 g cassava for_starch
  - salt
steps:
  - fr: Écrasez l’ail avec du sel et l’huile et enduisez-en le capitaine.
    en: Crush the garlic with salt and the oil and coat the Nile perch.
  - fr: Sur les feuilles de bananier ébouillantées, faites un nid d’oseille et d’oignon émincé. Couchez-y les darnes et les piments fendus, puis ficelez.
    en: On the scalded banana leaves, make a nest of sorrel and sliced onion. Lay in the steaks and slit chillies, then tie up.
  - fr: Faites cuire les paquets 30 min dans une marmite fermée, sur deux doigts d’eau.
    en: Cook the parcels for 30 min in a closed pot, in two fingers of water.
  - fr: Pendant ce temps, pelez le manioc, enlevez sa mèche centrale et cuisez-le 30 min à grande eau. Égouttez-le et trempez-le dans le jus acidulé des paquets.
    en: Meanwhile, peel and core the cassava and boil it for 30 min in plenty of water. Drain it and dip it in the tangy juices from the parcels.
    for_starch: true
