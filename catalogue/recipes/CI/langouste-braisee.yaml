title: {fr: Langouste braisée, en: Grilled spiny lobster}
summary:
  fr: Langoustes fendues et grillées au beurre d’ail, le festin des plages de San-Pédro et d’Assinie.
  en: Lobsters split and grilled with garlic butter, the beach feast of San-Pédro and Assinie.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
festive: true
frequency: rare
keeps: 1
art: {vessel: clay, plating: crown, base: couscous cream, toppings: [prawn, lime], finish: herbs}
ingredients:
  - 1.6 kg lobster | crues, décongelées au besoin | raw, thawed if frozen
  - 50 g butter | mou | soft
  - 4 clove garlic
  - 0.5 bunch parsley
  - 2 bird_chilli optional
  - 2 lime
  - 500 g attieke
  - salt
steps:
  - fr: Malaxez le beurre avec l’ail, le persil et les piments finement hachés, et du sel.
    en: Mash the butter with the finely chopped garlic, parsley and chillies, and some salt.
  - fr: Fendez les langoustes en long et retirez le boyau et la poche de la tête.
    en: Split the lobsters lengthways and remove the gut and the sac in the head.
  - fr: Marquez-les 2 min côté chair sur la braise. Retournez, tartinez de beurre et grillez 8 min, jusqu’à ce que la chair soit blanche et ferme.
    en: Mark them flesh side down over coals for 2 min. Turn, spread with the butter and grill for 8 min, until white and firm.
  - fr: Pressez les citrons verts dessus et servez avec l’attiéké, tiédi au bord du gril dans de l’aluminium.
    en: Squeeze the limes over and serve with the attiéké, warmed in foil at the edge of the grill.
