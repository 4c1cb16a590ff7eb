title: {fr: Kilichi, en: Kilishi}
aliases: [kilishi, kilichi]
summary:
  fr: Feuilles de bœuf séchées sous un enduit d’arachide épicé, le cadeau que l’on rapporte de Madaoua ou de Tessaoua.
  en: Sheets of dried beef in a spiced peanut coat, the gift that travellers bring from Madaoua or Tessaoua.
type: snack
servings: 8
minutes: 235
frequency: rare
keeps: 4
art: {vessel: board, plating: pile, toppings: [chips crimson, onion], finish: spice}
ingredients:
  - 700 g beef | maigre, raffermi au congélateur | lean, firmed in the freezer
  - 150 g kuli_kuli
  - 1 onion
  - 2 tsp ground_ginger
  - 2 tsp chilli_powder
  - 4 cloves
  - 1.5 tsp salt
  - 1 tbsp peanut_oil
steps:
  - fr: Tranchez le bœuf dans le sens des fibres, en feuilles presque translucides. Séchez-les 2 h sur des grilles, au four préchauffé à 80 °C, porte entrouverte.
    en: Slice the beef with the grain into almost translucent sheets. Dry them on racks for 2 h in a preheated oven at 80 °C, door ajar.
  - fr: Mixez le kuli-kuli, l’oignon, le gingembre, le piment, les clous de girofle et le sel avec de l’eau, en un enduit coulant.
    en: Blend the kuli-kuli, onion, ginger, chilli powder, cloves and salt with water to a pourable coating.
  - fr: Trempez-y chaque feuille et remettez à sécher 1 h 15, jusqu’à ce que rien ne colle.
    en: Dip each sheet in it and dry again for 1 h 15, until nothing is tacky.
  - fr: Badigeonnez d’huile et passez 3 min sur la braise ou sous le gril. Gardez au frais et mangez dans les quatre jours.
    en: Brush with the oil and give it 3 min over embers or under the grill. Keep chilled and eat within four days.
