title: {fr: Poulet bicyclette flambé, en: Flame-grilled bicycle chicken}
aliases: [poulet flambé, poulet bicyclette]
summary:
  fr: Poulet de village maigre et goûteux, grillé à la flamme, la fierté des soirées de Ouagadougou.
  en: Lean, tasty village chicken grilled over flames, the pride of Ouagadougou evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: sometimes
occasions: [christmas, eid_fitr]
keeps: 2
goes_with: [bf-salade-de-crudites]
starch: {side: sn-pain, dish: {fr: Poulet bicyclette flambé, en: Flame-grilled bicycle chicken}, alternatives: [ci-alloco-nature, ci-attieke-nature, ma-frites]}
art: {vessel: board, plating: beside, base: baguette, toppings: [whole_chicken brown, onion, tomato], finish: spice}
ingredients:
  - 1.2 kg chicken | fermier | free-range
  - 3 tbsp vegetable_oil
  - 2 tbsp vinegar
  - 1 stock_cube
  - 2 onion
  - 2 tomato
  - 1 tbsp suya_spice | kankankan | kankankan
  - 300 g baguette for_starch
steps:
  - fr: Ouvrez le poulet par le bréchet et aplatissez-le. Mélangez l’huile, le vinaigre et le cube écrasé ; réservez un tiers de cette sauce pour servir, sans contact avec le poulet cru.
    en: Split the chicken through the breastbone and flatten it. Mix the oil, vinegar and crushed stock cube; save a third of this dressing for serving, away from the raw chicken.
  - fr: Grillez le poulet 40 min au-dessus d’un feu de bois modéré, en le retournant et en le badigeonnant souvent du reste de sauce, jusqu’à ce que son jus soit clair.
    en: Grill the chicken over a moderate wood fire for 40 min, turning and basting often with the rest of the dressing, until its juices run clear.
  - fr: Rapprochez-le des flammes 2 min pour saisir la peau.
    en: Bring it down into the flames for 2 min to singe the skin.
  - fr: Coupez-le en petits morceaux et mélangez-le avec les oignons et les tomates émincés et la sauce réservée. Servez avec le kankankan.
    en: Chop it into small pieces and toss with the sliced onions and tomatoes and the saved dressing. Serve with the suya spice.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
