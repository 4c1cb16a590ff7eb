title: {fr: Nyama choma, en: Nyama choma}
aliases: [mbuzi choma]
summary:
  fr: Chèvre grillée lentement, au sel seul, découpée sur la planche entre amis le week-end.
  en: Goat grilled slowly with nothing but salt, carved on the board among friends at the weekend.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 120
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 2
goes_with: [ke-terere]
starch: {side: ke-ugali, dish: {fr: Nyama choma, en: Nyama choma}, alternatives: [ke-chapati-nature, ma-frites]}
art: {vessel: board, plating: beside, base: ball, toppings: [chop, tomato, onion purple]}
ingredients:
  - 1.8 kg goat | côtes et cuisse, en grandes pièces | ribs and leg, in large pieces
  - 2 tsp salt
  - 250 ml water | pour la saumure | for the brine
  - 1.3 l water for_starch | pour l’ugali | for the ugali
  - 500 g maize_flour for_starch
  - 5 tomato
  - 2 red_onion
  - 2 green_chilli optional
steps:
  - fr: Préparez des braises douces, couvertes de cendre. Faites tiédir l’eau de la saumure et dissolvez-y le sel.
    en: Prepare gentle, ash-covered coals. Warm the water for the brine and dissolve the salt in it.
  - fr: Grillez la viande de chèvre 1 h 20 loin du feu, en la retournant et en l’aspergeant de saumure toutes les 10 min, jusqu’à ce que le gras croustille.
    en: Grill the goat well above the fire for 1 h 20, turning and sprinkling with brine every 10 min, until the fat is crisp.
  - fr: Pendant ce temps, faites bouillir l’eau de l’ugali et travaillez-y la farine de maïs 15 min, jusqu’à ce qu’il soit assez ferme pour être tranché.
    en: Meanwhile, boil the water for the ugali and work the maize flour in it for 15 min, until firm enough to slice.
    for_starch: true
  - fr: Émincez les tomates, les oignons et les piments verts en salade.
    en: Slice the tomatoes, onions and green chillies into a salad.
  - fr: Laissez reposer la viande 10 min, débitez-la en bouchées et mangez le tout avec les doigts.
    en: Rest the meat for 10 min, chop it into bites and eat it all with your fingers.
