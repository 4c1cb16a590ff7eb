title: {fr: Balangu, en: Balangu}
summary:
  fr: Mouton grillé en larges pièces puis attendri dans du papier, découpé à la demande en fin de journée.
  en: Mutton grilled in broad slabs, then softened in paper and sliced to order at the end of the day.
type: starter
servings: 6
minutes: 65
frequency: regional
occasions: [eid_adha]
keeps: 3
art: {vessel: board, plating: pile, toppings: [meat brown, onion, tomato], finish: spice}
ingredients:
  - 900 g boneless_lamb | un peu gras | with some fat
  - 1 tbsp peanut_oil
  - 2 onion
  - 2 tomato
  - 2 tbsp suya_spice
  - salt
steps:
  - fr: Ouvrez le mouton en plaques de deux doigts d’épaisseur, salez-les et lustrez-les d’huile.
    en: Open the lamb out into slabs two fingers thick, salt them and brush with the oil.
  - fr: Grillez-les 25 min loin de la flamme, sur un feu de bois, en les tournant souvent.
    en: Grill them for 25 min over a wood fire, well away from the flame, turning often.
  - fr: Enveloppez-les avec les oignons émincés dans du papier cuisson doublé d’aluminium et laissez 25 min au bord de la grille.
    en: Wrap them with the sliced onions in baking paper and foil and leave at the edge of the grill for 25 min.
  - fr: Tranchez la viande dans son jus et servez avec les tomates et un petit tas d’épices à suya.
    en: Slice the meat in its juices and serve with the tomatoes and a little heap of suya spice.
