title: {fr: Eshabwe et kalo, en: Eshabwe with kalo}
aliases: [eshabwe, akaro]
summary:
  fr: Ghee battu en sauce blanche, garni de bœuf fumé et servi avec la pâte d’éleusine aux cérémonies de l’Ankole.
  en: Ghee whipped into a white sauce, with smoked beef and stiff finger millet, served at ceremonies in Ankole.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: regional
occasions: [ceremony]
keeps: 0
starch: {side: ug-kalo, dish: {fr: Eshabwe, en: Eshabwe}, alternatives: [ug-matooke-nature]}
art: {vessel: basket, plating: beside, base: ball brown, sauce: creamy white, toppings: [meat dark_brown]}
ingredients:
  - 250 g smoked_beef
  - 110 g ghee | mou, non fondu | soft, not melted
  - 1 pinch bicarbonate | à la place du sel de Katwe | in place of Katwe rock salt
  - 110 ml water
  - 800 ml water for_starch | pour le kalo | for the kalo
  - 280 g finger_millet_flour for_starch
  - 70 g cassava_flour for_starch
  - salt
steps:
  - fr: Rincez le bœuf fumé, coupez-le en bouchées et faites-le bouillir 50 min à grande eau, jusqu’à ce qu’il soit tendre. Égouttez-le et laissez-le tiédir.
    en: Rinse the smoked beef, cut it into bites and boil in plenty of water for 50 min, until tender. Drain and leave until lukewarm.
  - fr: Pendant ce temps, dissolvez le bicarbonate et du sel dans l’eau mesurée, à peine tiède.
    en: Meanwhile, dissolve the bicarbonate and some salt in the measured water, barely warm.
  - fr: Ajoutez cette eau goutte à goutte au ghee en tournant 12 min, jusqu’à ce qu’il devienne blanc et onctueux. Passez au tamis.
    en: Add it drop by drop to the ghee, stirring for 12 min, until it turns white and silky. Pass through a sieve.
  - fr: Faites bouillir l’eau, versez la farine d’éleusine et la farine de manioc et malaxez 15 min, en une boule collante, à servir chaude dans une corbeille.
    en: Boil the water, add the finger millet flour and cassava flour and work it for 15 min, to a sticky ball, to be served hot in a basket.
    for_starch: true
  - fr: Mêlez la viande à la sauce, qui ne se chauffe jamais.
    en: Stir the meat into the sauce, which is never heated.
