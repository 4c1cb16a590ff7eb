title: {fr: Thiéboudienne blanc, en: White thieboudienne}
aliases: [ceeb bu weex, thiébou wekh, thiep blanc]
summary:
  fr: Le riz au poisson sans tomate, doré par l’oignon et relevé d’une purée d’oseille, qui alterne à midi avec le rouge.
  en: Fish and rice without tomato, coloured by onion and sharpened with sorrel purée, which takes turns with the red one at lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 1
goes_with: [sn-sauce-netetou, sn-sauce-dakhar, sn-bissap, sn-ataya]
art: {vessel: enamel, plating: crown, base: rice beige, toppings: [fish, carrot, pumpkin, okra]}
ingredients:
  - 800 g sea_bream | écaillée et vidée | scaled and gutted
  - 3 clove garlic
  - 3 spring_onion
  - 1 tsp black_pepper
  - 7 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 30 g guedj
  - 1.5 l water
  - 2 carrot
  - 1 turnip | en quartiers | quartered
  - 250 g pumpkin | en morceaux | in pieces
  - 4 okra
  - 100 g sorrel_leaves
  - 550 g broken_rice
  - salt
steps:
  - fr: Pilez l’ail, les oignons verts, le poivre et du sel. Incisez la dorade, garnissez-la de la moitié de cette pâte et faites-la dorer 10 min dans l’huile à feu vif. Réservez-la.
    en: Pound the garlic, spring onions, pepper and salt. Score the bream, fill the cuts with half of this paste and brown it in the oil over high heat for 10 min. Set it aside.
  - fr: Laissez roussir les oignons 8 min dans la même huile, puis ajoutez l’eau, le guedj, les carottes et le navet. Faites bouillir 15 min.
    en: Let the onions turn russet in the same oil for 8 min, then add the water, fermented fish, carrots and turnip. Boil for 15 min.
  - fr: Ajoutez le potiron, les gombos et le poisson, et plongez-y l’oseille dans une petite passoire. Après 15 min à feu moyen, sortez le tout à l’écumoire et gardez au chaud.
    en: Add the pumpkin, okra and fish, and lower in the sorrel in a small sieve. After 15 min over medium heat, lift everything out with a slotted spoon and keep it warm.
  - fr: Mettez le reste de pâte et le riz rincé dans juste assez de bouillon pour le dépasser d’un doigt. Cuisez 25 min à couvert sur feu très doux.
    en: Put the remaining paste and the rinsed rice in just enough broth to stand a finger above it. Cook, covered, over very low heat for 25 min.
  - fr: Battez l’oseille en purée avec la moitié des gombos. Déposez-la par cuillerées sur le riz, entre le poisson et les légumes.
    en: Beat the sorrel to a purée with half the okra. Dot spoonfuls of it on the rice between the fish and vegetables.
