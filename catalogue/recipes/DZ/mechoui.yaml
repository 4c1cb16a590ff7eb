title: {fr: Méchoui des hauts plateaux, en: High plains mechoui}
aliases: [méchoui de Djelfa, مشوي]
summary:
  fr: Agneau de la steppe rôti à découvert, arrosé seulement de beurre et d’eau salée, pour honorer les hôtes.
  en: Steppe lamb roasted uncovered and basted only with butter and brine, to honour guests.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 220
festive: true
frequency: rare
occasions: [eid_adha, ceremony]
keeps: 3
goes_with: [dz-the-du-sahara]
starch: {side: ma-pain-rond, dish: {fr: Méchoui des hauts plateaux, en: High plains mechoui}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: board, plating: beside, base: loaf, toppings: [chop brown, onion, mint]}
ingredients:
  - 1.6 kg lamb_shoulder
  - 40 g butter
  - 3 clove garlic | écrasées | crushed
  - 300 ml water
  - 2 tsp salt
  - 1 bunch spring_onion
  - 2 round_bread for_starch
steps:
  - fr: Chauffez l’eau avec le sel, l’ail et le beurre. Badigeonnez-en l’épaule d’agneau, posée sur une grille au-dessus d’un plat.
    en: Heat the water with the salt, garlic and butter. Brush it over the lamb shoulder, set on a rack above a tin.
  - fr: Rôtissez 3 h au four préchauffé à 150 °C, en la retournant et en la mouillant souvent, jusqu’à ce que l’os tourne tout seul.
    en: Roast in a preheated oven at 150 °C for 3 h, turning and basting often, until the bone twists freely.
  - fr: Poussez le four à 240 °C pendant 12 min pour faire craquer la peau.
    en: Push the oven to 240 °C for 12 min to crackle the skin.
  - fr: Après 15 min de repos, détachez la viande avec les doigts. Servez-la avec les oignons verts.
    en: After a 15 min rest, pull off the meat with your fingers. Serve it with the spring onions.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
