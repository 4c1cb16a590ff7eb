title: {fr: Igname rôtie à l’huile rouge, en: Roasted yam with palm oil}
aliases: [roast yam and ugba sauce]
summary:
  fr: Igname cuite dans sa peau et trempée dans l’huile pimentée, comme à la fête igbo de l’igname nouvelle.
  en: Yam roasted in its skin and dipped in peppered oil, as at the Igbo New Yam festival.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 0
art: {vessel: board, plating: beside, base: tubers cream, sauce: onion orange red, toppings: [chilli, leaves]}
ingredients:
  - 1.3 kg yam
  - 4 tbsp palm_oil
  - 1 red_onion
  - 1 scotch_bonnet optional
  - 50 g ugba
  - 3 sprig scent_leaf
  - salt
steps:
  - fr: Brossez l’igname et coupez-la en tronçons épais sans la peler.
    en: Scrub the yam and cut it into thick sections without peeling.
  - fr: Rôtissez-la 45 min sur la braise ou au four préchauffé à 220 °C, en la tournant, jusqu’à ce qu’une pique la traverse.
    en: Roast it for 45 min over embers or in a preheated oven at 220 °C, turning, until a skewer passes through.
  - fr: Pilez le piment avec du sel. Chauffez-le 4 min dans l’huile de palme avec l’oignon émincé et l’ugba rincé, puis ajoutez le basilic africain haché.
    en: Pound the Scotch bonnet with salt. Warm it in the palm oil for 4 min with the sliced onion and rinsed ugba, then add the chopped scent leaf.
  - fr: Raclez la peau noircie jusqu’à la croûte dorée, cassez l’igname et trempez chaque bouchée.
    en: Scrape the blackened skin back to the golden crust, break up the yam and dip each mouthful.
