title: {fr: Abomu d’aubergines au koobi, en: Garden egg abomu with koobi}
aliases: [nyaadewa abom]
summary:
  fr: Aubergines écrasées à la pâte d’arachide et tilapia salé, partagés autour d’un même mortier avec du macabo.
  en: Garden eggs mashed with peanut paste, with salted tilapia, shared from one mortar with cocoyam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 1
starch: {side: gh-ampesi, dish: {fr: Abomu d’aubergines au koobi, en: Garden egg abomu with koobi}, alternatives: [ng-boiled-yam]}
advance:
  hours: 4
  fr: Dessalez le poisson séché dans de l’eau froide, au réfrigérateur.
  en: Soak the dried fish in cold water in the fridge to draw out the salt.
art: {vessel: clay, plating: beside, base: tubers cream, sauce: chunky khaki red, toppings: [smoked_fish grey, onion]}
ingredients:
  - 1 kg cocoyam for_starch
  - 7 african_aubergine
  - 120 g dried_fish | koobi, sans arêtes | koobi, bones removed
  - 2 tbsp peanut_paste
  - 3 green_chilli optional
  - 1 onion
  - 3 tbsp palm_oil
steps:
  - fr: Cuisez les aubergines et le poisson égoutté 15 min à l’eau bouillante.
    en: Cook the garden eggs and drained fish in boiling water for 15 min.
  - fr: Pendant ce temps, épluchez les macabos et laissez-les bouillir 28 min, jusqu’à ce qu’ils soient farineux. Égouttez-les pour en entourer l’abomu.
    en: Meanwhile, peel the cocoyams and let them boil for 28 min, until floury. Drain them, to set round the abomu.
    for_starch: true
  - fr: Broyez les piments et la moitié de l’oignon, puis les aubergines pelées et la pâte d’arachide.
    en: Grind the chillies and half the onion, then the skinned garden eggs and peanut paste.
  - fr: Rissolez le poisson et le reste d’oignon 4 min dans l’huile de palme et renversez sur la purée, que le koobi suffit à saler.
    en: Fry the fish and remaining onion in the palm oil for 4 min and tip onto the mash; the koobi salts it enough.
