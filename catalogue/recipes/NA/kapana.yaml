title: {fr: Kapana, en: Kapana}
summary:
  fr: Bœuf grillé et tranché sur le feu, trempé dans le sel pimenté au marché de Katutura.
  en: Beef grilled and sliced over the fire, dipped in chilli salt at the Katutura market.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 1
starch: {side: sn-pain, dish: {fr: Kapana, en: Kapana}, alternatives: [za-stywe-pap, na-oshifima]}
art: {vessel: board, plating: pile, sauce: chunky red, toppings: [meat, bun], finish: spice}
ingredients:
  - 3 tomato
  - 1 onion
  - 1 tbsp vinegar
  - 1 tsp chilli_powder optional
  - 2 tsp paprika
  - 1 tsp ground_coriander
  - 650 g beef_steak | avec son gras | with its fat
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Coupez les tomates et l’oignon en petits dés et arrosez-les du vinaigre.
    en: Cut the tomatoes and onion into small dice and sprinkle with the vinegar.
  - fr: Mélangez à sec le piment en poudre, le paprika, la coriandre moulue et du sel.
    en: Mix the chilli powder, paprika, ground coriander and some salt, dry.
  - fr: Grillez le bœuf 3 min par face sur un feu très vif, taillez-le en lanières et rendez-les 2 min à la grille pour saisir le gras.
    en: Grill the beef for 3 min a side over a fierce fire, cut into strips and return them to the grill for 2 min to sear the fat.
  - fr: Trempez chaque morceau dans les épices, puis dans la salade.
    en: Dip each piece in the spices, then the salsa.
  - fr: Ouvrez les petits pains et mangez-les avec la viande.
    en: Split the bread rolls and eat them with the meat.
    for_starch: true
