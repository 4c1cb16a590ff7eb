title: {fr: Pão com badjias, en: Pão com badjias}
aliases: [badjia, bajias]
summary:
  fr: Beignets plats de niébé serrés dans un petit pain, le petit-déjeuner des arrêts de bus de Maputo.
  en: Flat black-eyed bean fritters pressed into a roll, breakfast at Maputo’s bus stops.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 55
frequency: everyday
occasions: [iftar]
keeps: 0
advance:
  hours: 8
  fr: Faites tremper le niébé depuis la veille pour pouvoir le peler.
  en: Soak the black-eyed beans from the day before so that they can be skinned.
art: {vessel: basket, plating: pile, toppings: [patty gold, bun, chilli]}
ingredients:
  - 250 g black_eyed_peas
  - 4 clove garlic
  - 2 bird_chilli optional
  - 0.5 tsp turmeric
  - 100 ml water
  - 6 bread_roll
  - 600 ml vegetable_oil for_frying
  - 1 tsp salt
steps:
  - fr: Frottez le niébé entre vos mains pour retirer le plus gros des peaux.
    en: Rub the beans between your hands to remove most of the skins.
  - fr: Broyez-le avec l’ail, les piments, le curcuma, l’eau et le sel, en une pâte épaisse et un peu sableuse.
    en: Grind with the garlic, chillies, turmeric, water and salt to a thick, slightly sandy paste.
  - fr: Faites frire des cuillerées aplaties dans l’huile à 170 °C pendant 6 min par fournée, jusqu’à ce qu’elles soient dorées et cuites au centre.
    en: Fry flattened spoonfuls in the oil at 170 °C for 6 min per batch, until golden and cooked in the centre.
  - fr: Entassez-les toutes chaudes dans les petits pains.
    en: Cram them, piping hot, into the bread rolls.
