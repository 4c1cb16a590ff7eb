title: {fr: Charmoula sfaxienne, en: Sfax charmoula with salt fish}
aliases: [charmoula w hout malah, شرمولة صفاقسية]
summary:
  fr: Confit d’oignons et de raisins secs avec du poisson salé, le repas de l’Aïd el-Fitr à Sfax.
  en: An onion and raisin jam with salt fish, the Eid al-Fitr meal in Sfax.
type: main
meals: [lunch]
servings: 6
minutes: 170
festive: true
frequency: regional
occasions: [eid_fitr]
keeps: 2
starch: {side: ma-pain-rond, dish: {fr: Charmoula sfaxienne, en: Sfax charmoula with salt fish}, alternatives: [dz-baguette]}
advance:
  hours: 24
  fr: Dessalez la morue au réfrigérateur en changeant l’eau trois fois. Faites gonfler les raisins secs dans l’eau mesurée, au frais également.
  en: Soak the salt cod in the fridge, changing the water three times. Plump the raisins in the measured water, also in the fridge.
art: {vessel: plate, plating: beside, base: loaf, sauce: smooth dark_brown gold, toppings: [fish_steak cream]}
ingredients:
  - 600 g salt_cod | sans arêtes | bones removed
  - 1 kg red_onion | émincés | sliced
  - 400 g raisins
  - 100 ml olive_oil
  - 1 tsp cinnamon
  - 3 cloves | pilés | ground
  - 700 ml water
  - 450 g round_bread for_starch
steps:
  - fr: Laissez les oignons fondre 1 h 15 dans l’huile, à feu très doux, jusqu’à ce qu’ils soient bruns et défaits.
    en: Cook the onions in the oil over very low heat for 1 h 15, until brown and shapeless.
  - fr: Mixez les raisins avec leur eau et passez-les au tamis au-dessus des oignons.
    en: Blend the raisins with their water and sieve them over the onions.
  - fr: Cuisez 1 h en remuant souvent, jusqu’à ce que l’huile ressorte. Ajoutez cannelle et clous de girofle et laissez refroidir.
    en: Cook for 1 h, stirring often, until the oil reappears. Add the cinnamon and cloves and leave to cool.
  - fr: Pochez la morue 15 min dans une eau frémissante. Servez-la avec la charmoula.
    en: Poach the cod in simmering water for 15 min. Serve it with the charmoula.
  - fr: Alternez à table bouchées de poisson et pain trempé dans la charmoula.
    en: At the table, alternate bites of fish with bread dipped in the charmoula.
    for_starch: true
