title: {fr: Dambun nama, en: Dambun nama}
aliases: [dambu nama, meat floss]
summary:
  fr: Bœuf épicé réduit en duvet, que les familles haoussas offrent aux visiteurs après la Sallah.
  en: Spiced beef worked to a floss, offered to visitors by Hausa families after Sallah.
type: snack
servings: 8
minutes: 140
frequency: regional
occasions: [eid_adha]
keeps: 4
freezes: true
art: {vessel: calabash, plating: pool, base: couscous brown, toppings: [chilli], finish: spice}
ingredients:
  - 800 g beef | maigre, en gros cubes | lean, in large cubes
  - 1 onion
  - 1 red_pepper
  - 20 g ginger
  - 3 clove garlic
  - 2 tbsp suya_spice
  - 5 tbsp peanut_oil
  - salt
steps:
  - fr: Hachez l’oignon, le poivron, le gingembre et l’ail. Cuisez-les 1 h 30 avec le bœuf, du sel et de l’eau à hauteur, en découvrant à la fin pour tout évaporer.
    en: Chop the onion, red pepper, ginger and garlic. Cook them for 1 h 30 with the beef, salt and water to cover, uncovering at the end to boil it dry.
  - fr: Pilez la viande chaude par petites quantités, jusqu’à ce qu’elle se sépare en fibres.
    en: Pound the hot meat a little at a time, until it falls into fibres.
  - fr: Frottez-la entre les mains avec les épices à suya.
    en: Rub it between your hands with the suya spice.
  - fr: Remuez-la 25 min à feu doux dans une sauteuse en ajoutant l’huile peu à peu, jusqu’à ce qu’elle soit sèche, dorée et laineuse. Étalez pour refroidir.
    en: Stir it in a wide pan over low heat for 25 min, adding the oil by degrees, until dry, golden and woolly. Spread out to cool.
