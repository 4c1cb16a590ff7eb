title: {fr: Poisson braisé camerounais, en: Cameroonian grilled fish}
aliases: [maquereau braisé, burning fish, roasted fish]
summary:
  fr: Maquereau badigeonné de djansang et de pèbè, grillé le soir au bord de la route et mangé avec du bobolo.
  en: Mackerel brushed with njangsa and calabash nutmeg, grilled by the roadside at night and eaten with bobolo.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 1
goes_with: [cm-plantains-tapes, cm-sauce-piment]
starch: {side: cm-baton-de-manioc, dish: {fr: Poisson braisé camerounais, en: Cameroonian grilled fish}, alternatives: [cm-miondo, cm-plantains-frits]}
art: {vessel: enamel, plating: beside, base: sticks, toppings: [fish brown, onion, chilli]}
ingredients:
  - 4 mackerel | vidés | gutted
  - 25 g njangsa
  - 3 calabash_nutmeg
  - 2 country_onion
  - 4 clove garlic
  - 20 g ginger
  - 2 sprig celery
  - 1 tsp white_pepper
  - 1 lemon
  - 2 onion
  - 1 scotch_bonnet optional
  - 3 tbsp vegetable_oil
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Torréfiez l’akpi (djansang), les graines de rondelle et le pèbè décortiqués 3 min à la poêle, jusqu’à ce qu’ils embaument.
    en: Toast the njangsa with the shelled calabash nutmeg and country onion for 3 min in a pan, until fragrant.
  - fr: Mixez-les avec l’ail, le gingembre, le céleri, la moitié des oignons, le poivre blanc, du sel et le jus du citron. Mettez de côté un tiers de cette pâte.
    en: Blend them with the garlic, ginger, celery, half the onions, the white pepper, salt and the lemon juice. Set aside a third of this paste.
  - fr: Entaillez les maquereaux jusqu’à l’arête, garnissez fentes et ventres du reste de pâte et laissez reposer 30 min au frais.
    en: Slash the mackerel to the bone, pack the cuts and bellies with the rest of the paste and chill for 30 min.
  - fr: Grillez-les 16 min sur des braises moyennes en les retournant et en les badigeonnant de la moitié de l’huile. La chair doit se détacher de l’arête.
    en: Grill over medium coals for 16 min, turning and brushing with half the oil. The flesh should lift from the bone.
  - fr: Pendant ce temps, faites revenir la pâte réservée 8 min avec le piment écrasé et le reste d’huile.
    en: Meanwhile, fry the reserved paste for 8 min with the crushed Scotch bonnet and the remaining oil.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec le poisson braisé.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the grilled fish.
    for_starch: true
  - fr: Couvrez les poissons du reste d’oignon en anneaux et servez avec cette sauce.
    en: Cover the fish with the remaining onion in rings and serve with this sauce.
