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
art: {vessel: basket, plating: beside, base: ball brown, sauce: creamy white, toppings: [meat dark_brown]}
ingredients:
  - 250 g smoked_beef
  - 110 g ghee | mou, non fondu | soft, not melted
  - 1 pinch bicarbonate | à la place du sel de Katwe | in place of Katwe rock salt
  - 900 ml water
  - 280 g finger_millet_flour
  - 70 g cassava_flour
  - salt
steps:
  - fr: Rincez le bœuf fumé, coupez-le en bouchées et faites-le bouillir 50 min à grande eau, jusqu’à ce qu’il soit tendre. Égouttez-le et laissez-le tiédir.
    en: Rinse the smoked beef, cut it into bites and boil in plenty of water for 50 min, until tender. Drain and leave until lukewarm.
  - fr: Pendant ce temps, dissolvez le bicarbonate et du sel dans un huitième de l’eau mesurée, à peine tiède.
    en: Meanwhile, dissolve the bicarbonate and some salt in an eighth of the measured water, barely warm.
  - fr: Ajoutez-la goutte à goutte au ghee en tournant 12 min, jusqu’à ce qu’il devienne blanc et onctueux. Passez au tamis.
    en: Add it drop by drop to the ghee, stirring for 12 min, until it turns white and silky. Pass through a sieve.
  - fr: Faites bouillir le reste de l’eau, versez la farine d’éleusine et la farine de manioc et malaxez 15 min, en une boule collante.
    en: Boil the remaining water, add the finger millet flour and cassava flour and work it for 15 min, to a sticky ball.
  - fr: Mêlez la viande à la sauce, qui ne se chauffe jamais. Servez la pâte chaude dans une corbeille ; chacun y prend des bouchées à tremper.
    en: Stir the meat into the sauce, which is never heated. Serve the millet hot in a basket and dip in each mouthful.
