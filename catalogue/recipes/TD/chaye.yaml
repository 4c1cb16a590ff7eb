title: {fr: Mouton grillé à la tchadienne, en: Chadian grilled mutton}
summary:
  fr: Mouton grillé au sel seul puis trempé dans des épices sèches, la halte obligée sur les routes du Tchad.
  en: Mutton grilled with nothing but salt and dipped in dry spices, the obligatory stop on Chad’s roads.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
festive: true
frequency: sometimes
occasions: [eid_adha]
keeps: 1
goes_with: [td-salade-arachide]
starch: {side: sn-pain, dish: {fr: Mouton grillé à la tchadienne, en: Chadian grilled mutton}, alternatives: [td-kissar]}
art: {vessel: board, plating: beside, base: baguette, toppings: [chop, onion, lime], finish: spice}
ingredients:
  - 800 g lamb_chops
  - 1 tsp chilli_powder optional
  - 1 tsp ground_coriander
  - 0.5 tsp ground_ginger
  - 1 onion
  - 60 g rocket
  - 2 lime
  - 1 baguette for_starch
  - salt
steps:
  - fr: Salez les côtelettes d’agneau et posez-les 4 min sur leur tranche de gras, au-dessus des braises.
    en: Salt the lamb chops and stand them on their fat edge over the coals for 4 min.
  - fr: Couchez-les et grillez-les 6 min par face, car on les aime bien cuites.
    en: Lay them flat and grill for 6 min a side, as they are liked well done.
  - fr: Mélangez le piment, la coriandre et le gingembre en un petit tas au bord du plateau.
    en: Mix the chilli, coriander and ginger in a small heap at the edge of the tray.
  - fr: Servez la viande sur la roquette et l’oignon émincé, avec les citrons verts.
    en: Serve the meat on the rocket and sliced onion, with the limes.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
