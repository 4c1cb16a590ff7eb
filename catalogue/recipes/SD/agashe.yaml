title: {fr: Agaché, en: Agashe}
aliases: [agashi, أقاشي]
summary:
  fr: Fines tranches de bœuf panées d’arachide épicée et grillées, la brochette du soir venue de l’ouest du Soudan.
  en: Thin sheets of beef crusted in spiced peanut and grilled, the evening skewer from western Sudan.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 1
starch: {side: et-dabo, dish: {fr: Agaché, en: Agashe}, alternatives: [eg-pain-baladi]}
art: {vessel: board, plating: pile, toppings: [skewer rust, onion, lime]}
ingredients:
  - 550 g beef_steak
  - 90 g peanut_flour | d’arachides grillées | from roasted nuts
  - 2 tsp paprika
  - 1 tsp chilli_powder optional
  - 1 tsp ground_ginger
  - 2 tsp ground_coriander
  - 2 tbsp vegetable_oil
  - 1 red_onion | émincé | sliced
  - 2 lime
  - 4 bread_roll for_starch
  - 1 tsp salt
steps:
  - fr: Tranchez le bœuf très mince, aplatissez-le et enfilez-le en accordéon sur des piques. Enduisez-le d’huile.
    en: Slice the beef very thinly, beat it flat and weave onto skewers. Brush with the oil.
  - fr: Mélangez la poudre d’arachide, le paprika, le piment, le gingembre, la coriandre et le sel. Mettez-en un peu de côté, pressez la viande dans le reste et attendez 20 min.
    en: Mix the ground peanuts, paprika, chilli, ginger, coriander and salt. Put a little aside, press the meat into the rest and wait 20 min.
  - fr: Grillez 12 min à chaleur modérée, en retournant, pour que la croûte sèche sans brûler.
    en: Grill over moderate heat for 12 min, turning, so that the crust dries without burning.
  - fr: Poudrez des épices réservées. Servez avec l’oignon rouge et les citrons verts.
    en: Dust with the reserved spices. Serve with the red onion and limes.
  - fr: Présentez les petits pains à côté.
    en: Serve the bread rolls alongside.
    for_starch: true
