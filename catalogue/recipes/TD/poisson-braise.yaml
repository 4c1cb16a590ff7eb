title: {fr: Poisson braisé du Chari, en: Chari grilled fish}
summary:
  fr: Un tilapia ouvert en deux, frotté d’ail et de cumin et grillé le soir dans les quartiers sud de N’Djamena.
  en: A tilapia split open, rubbed with garlic and cumin and grilled at night in N’Djamena’s southern quarters.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 1
goes_with: [td-salade-arachide]
starch: {side: sn-pain, dish: {fr: Poisson braisé du Chari, en: Chari grilled fish}, alternatives: [ci-riz-blanc, ma-frites]}
art: {vessel: enamel, plating: pile, toppings: [fish, onion, lime]}
ingredients:
  - 1.4 kg tilapia | écaillé et vidé | scaled and gutted
  - 5 clove garlic
  - 1 tsp cumin
  - 0.5 tsp ground_ginger
  - 3 tbsp peanut_oil
  - 2 lime
  - 2 onion
  - 1 tsp chilli_powder optional
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Fendez les tilapias par le ventre pour les ouvrir à plat. Badigeonnez-les d’huile mêlée à l’ail pilé, au cumin, au gingembre et à du sel, et attendez 15 min.
    en: Split the tilapia along the belly to open them flat. Brush with the oil mixed with the pounded garlic, cumin, ginger and salt, and wait 15 min.
  - fr: Serrez-les dans une grille et braisez-les 12 min côté peau, puis 6 min côté chair, jusqu’à ce qu’elle soit opaque.
    en: Clamp them in a rack and grill for 12 min on the skin side, then 6 min on the flesh, until opaque.
  - fr: Couvrez d’oignons émincés et de jus de citron vert. Servez avec le piment en petit tas.
    en: Cover with the sliced onions and lime juice. Serve with a little mound of chilli powder.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
