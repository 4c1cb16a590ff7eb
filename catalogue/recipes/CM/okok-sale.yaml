title: {fr: Okok salé, en: Savoury okok}
aliases: [ikok, hikok, okok bassa]
summary:
  fr: La version bassa de l’okok, sans sucre, garnie de poisson fumé et d’escargots pour le repas de midi.
  en: The Bassa way with okok, unsweetened and filled with smoked fish and snails for the midday meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: regional
keeps: 2
freezes: true
starch: {side: cm-baton-de-manioc, dish: {fr: Okok salé, en: Savoury okok}, alternatives: [cm-manioc-bouilli, cm-macabo-bouilli]}
art: {vessel: enamel, plating: beside, base: sticks, sauce: leafy khaki red, toppings: [smoked_fish, snail]}
ingredients:
  - 200 g eru_leaves | émincées | shredded
  - 300 g palm_nut_pulp
  - 200 g smoked_fish | sans arêtes | boned
  - 200 g snails | décoquillés | shelled
  - 60 g peanut_paste
  - 1 lime
  - 1 scotch_bonnet optional
  - 800 ml water
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Frottez les escargots de sel et de jus de citron vert jusqu’à ce qu’ils ne glissent plus, puis rincez-les.
    en: Scrub the snails with salt and lime juice until no longer slippery, then rinse.
  - fr: Cuisez-les 30 min à feu moyen, à demi couverts, dans l’eau mêlée à la pulpe de noix de palme.
    en: Cook them, half covered, for 30 min over medium heat in the water mixed with the palm nut pulp.
  - fr: Ajoutez la pâte d’arachide, le poisson fumé émietté et le piment, et laissez cuire 10 min.
    en: Add the peanut butter, the flaked smoked fish and the Scotch bonnet, and cook for 10 min.
  - fr: Versez les feuilles d’okok en pluie, salez et faites épaissir 25 min à feu doux, jusqu’à ce que la sauce ne coule plus.
    en: Scatter in the eru leaves, season and thicken for 25 min over low heat, until the sauce no longer runs.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec l’okok.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the okok.
    for_starch: true
