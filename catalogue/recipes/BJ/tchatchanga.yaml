title: {fr: Tchatchanga, en: Tchatchanga}
aliases: [tchantchanga]
summary:
  fr: Mouton grillé sur un fût au bord de la route, piqué d’épices et d’oignon cru, pour les soirées dehors.
  en: Mutton grilled on a roadside drum with spice and raw onion, for evenings out.
type: starter
servings: 4
minutes: 85
frequency: sometimes
occasions: [eid_adha]
keeps: 1
art: {vessel: board, plating: pile, toppings: [skewer brown, onion purple], finish: spice}
ingredients:
  - 600 g boneless_lamb
  - 3 clove garlic
  - 20 g ginger
  - 1 tbsp peanut_oil
  - 2 tbsp suya_spice optional
  - 1 red_onion
  - salt
steps:
  - fr: Coupez le mouton en petits cubes et laissez-le 1 h au frais avec l’ail et le gingembre râpés, l’huile et du sel.
    en: Cut the lamb into small cubes and leave it in the fridge for 1 h with the grated garlic and ginger, the oil and salt.
  - fr: Embrochez en alternant le maigre et le gras.
    en: Skewer it, alternating lean and fat.
  - fr: Grillez 14 min sur des braises moyennes, en tournant, jusqu’à ce que le gras soit doré.
    en: Grill over medium embers for 14 min, turning, until the fat is golden.
  - fr: Roulez les brochettes dans les épices à suya et servez sur du papier avec l’oignon en lamelles.
    en: Roll the skewers in the suya spice and serve on paper with the slivered onion.
