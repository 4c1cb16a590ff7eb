title: {fr: Attiéké poisson braisé, en: Grilled fish with attiéké}
aliases: [poisson braisé, carpe braisée]
summary:
  fr: La carpe des maquis, marinée, grillée sur la braise et couverte d’oignons et de tomates crus.
  en: The tilapia of open-air maquis restaurants, marinated, charcoal-grilled and heaped with raw onion and tomato.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 1
goes_with: [ci-alloco, ci-puree-de-piment]
starch: {side: ci-attieke-nature, dish: {fr: Poisson braisé, en: Grilled fish}, alternatives: [ci-alloco-nature]}
art: {vessel: enamel, plating: beside, base: couscous cream, toppings: [fish brown, onion, tomato, chilli green]}
ingredients:
  - 1.4 kg tilapia | entiers, vidés et écaillés | whole, gutted and scaled
  - 600 g attieke for_starch
  - 4 clove garlic
  - 30 g ginger
  - 0.5 bunch parsley
  - 1 scotch_bonnet optional
  - 1 tbsp mustard
  - 4 tbsp vegetable_oil
  - 2 onion
  - 3 tomato
  - 1 lemon
  - salt
steps:
  - fr: Mixez l’ail, le gingembre, le persil, le piment et la moutarde avec la moitié de l’huile et du sel.
    en: Blend the garlic, ginger, parsley, Scotch bonnet and mustard with half the oil and some salt.
  - fr: Entaillez les tilapias jusqu’à l’arête, garnissez les fentes de cette pâte et laissez reposer 30 min au frais.
    en: Slash the tilapia to the bone, push the paste into the cuts and chill for 30 min.
  - fr: Grillez les poissons sur des braises moyennes, 10 min par face, jusqu’à ce que la chair se détache de l’arête.
    en: Grill the fish over medium coals for 10 min a side, until the flesh lifts from the bone.
  - fr: Pendant ce temps, émincez les oignons et les tomates ; assaisonnez-les de jus de citron, de sel et du reste d’huile. Recouvrez-en les poissons grillés.
    en: Meanwhile, slice the onions and tomatoes and dress them with lemon juice, salt and the remaining oil. Heap them over the grilled fish.
  - fr: Tiédissez l’attiéké 5 min à la vapeur et servez-le avec les poissons.
    en: Warm the attiéké over steam for 5 min and serve with the fish.
    for_starch: true
