title: {fr: Dibi haoussa, en: Dibi haoussa}
aliases: [brochettes au kankan]
summary:
  fr: Minuscules brochettes roulées dans le kankan, poudre d’arachide pimentée, vendues la nuit à Sandaga.
  en: Tiny skewers rolled in kankan, a hot peanut powder, sold at night around Sandaga market.
type: main
meals: [dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 0
same_as: bf-brochettes-au-kankankan
starch: {side: sn-pain, dish: {fr: Dibi haoussa, en: Dibi haoussa}, alternatives: [ma-frites]}
art: {vessel: board, plating: pile, toppings: [skewer, onion, bread_slice], finish: spice}
ingredients:
  - 500 g beef_steak
  - 60 g roasted_peanuts
  - 1 tsp chilli_powder optional
  - 1 tsp ground_ginger
  - 1 stock_cube
  - 1 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 1 tbsp mustard
  - 1 baguette for_starch
steps:
  - fr: Broyez par à-coups les arachides grillées avec le piment, le gingembre et le cube, sans aller jusqu’à la pâte.
    en: Pulse the roasted peanuts with the chilli, ginger and stock cube, stopping short of a paste.
  - fr: Réservez un tiers de cette poudre. Coupez le bœuf en lamelles de la taille d’un pouce, embrochez-les, huilez-les et roulez-les dans le reste.
    en: Set a third of this powder aside. Cut the steak into thumb-sized slivers, skewer them, brush with the oil and roll them in the rest.
  - fr: Grillez 7 min sur feu vif en retournant les brochettes par poignées.
    en: Grill over high heat for 7 min, turning the skewers by the handful.
  - fr: Servez avec les oignons crus mêlés de moutarde et la poudre réservée.
    en: Serve with the raw onions tossed in mustard and the reserved powder.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
