title: {fr: Brochettes au koura-koura, en: Beef skewers with koura-koura}
aliases: [brochettes au kankankan]
summary:
  fr: Brochettes de bœuf panées de tourteau d’arachide pimenté, grillées à la tombée de la nuit.
  en: Beef skewers crusted with spiced peanut press cake, grilled at nightfall.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
occasions: [eid_adha]
keeps: 0
starch: {side: sn-pain, dish: {fr: Brochettes au koura-koura, en: Beef skewers with koura-koura}, alternatives: [ci-alloco-nature, ci-attieke-nature, ma-frites]}
art: {vessel: enamel, plating: beside, base: baguette, toppings: [skewer tan, onion, cucumber], finish: spice}
ingredients:
  - 500 g beef_steak | en lamelles | in thin strips
  - 70 g kuli_kuli | koura-koura | koura-koura
  - 1.5 tsp chilli_powder optional
  - 1 tsp ground_ginger
  - 2 tbsp vegetable_oil
  - 1 onion
  - 1 cucumber
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Réduisez le kuli-kuli en poudre avec le piment, le gingembre et du sel. Mettez-en un peu de côté pour la table.
    en: Grind the kuli-kuli to a powder with the chilli powder, ginger and salt. Put a little aside for the table.
  - fr: Piquez le bœuf en accordéon, passez-le dans l’huile et pressez-le dans la poudre.
    en: Weave the beef onto skewers, coat with the oil and press into the powder.
  - fr: Grillez 10 min à bonne distance des braises, pour que la croûte dore sans brûler.
    en: Grill for 10 min well above the coals, so that the crust browns without burning.
  - fr: Servez avec l’oignon et le concombre en rondelles et la poudre réservée.
    en: Serve with rings of onion and cucumber and the reserved powder.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
