title: {fr: Tchiré, en: Tchire}
aliases: [tsire, brochettes au tourteau]
summary:
  fr: Les brochettes au tourteau d’arachide que les bouchers plantent en cercle autour du feu à la nuit tombée.
  en: The skewers coated in peanut cake that butchers plant in a ring around the fire at nightfall.
type: main
meals: [dinner]
servings: 4
minutes: 40
frequency: sometimes
occasions: [eid_adha]
keeps: 1
goes_with: [ne-lemou-hari]
same_as: bf-brochettes-au-kankankan
starch: {side: sn-pain, dish: {fr: Tchiré, en: Tchire}, alternatives: [ma-frites]}
art: {vessel: board, plating: pile, toppings: [skewer, onion, tomato], finish: spice}
ingredients:
  - 500 g boneless_lamb | en tranches minces | thinly sliced
  - 80 g kuli_kuli
  - 1 tsp ground_ginger
  - 2 cloves
  - 1 tsp chilli_powder optional
  - 0.75 tsp salt
  - 2 tbsp peanut_oil
  - 1 red_onion
  - 2 tomato
  - 1.5 baguette for_starch
steps:
  - fr: Pilez le kuli-kuli avec le gingembre, les clous de girofle, le piment et le sel, et étalez cette poudre sur un plateau.
    en: Pound the kuli-kuli with the ginger, cloves, chilli and salt, and spread this powder on a tray.
  - fr: Enfilez le mouton à plat sur des piques et appuyez chaque face dans la poudre, jusqu’à ne plus voir la viande. Jetez la poudre qui reste.
    en: Thread the mutton flat onto skewers and press each side into the powder until no meat shows. Throw away any powder left.
  - fr: Arrosez d’huile goutte à goutte et cuisez 14 min au bord des braises ou sous un gril moyen, en retournant, jusqu’à ce que la croûte soit rousse et la viande cuite.
    en: Drip the oil over them and cook at the edge of the embers or under a medium grill for 14 min, turning, until the crust is russet and the meat cooked.
  - fr: Servez avec l’oignon rouge et les tomates tranchés.
    en: Serve with the sliced red onion and tomatoes.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
