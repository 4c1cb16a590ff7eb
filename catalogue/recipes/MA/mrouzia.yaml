title: {fr: Mrouzia, en: Mrouzia}
aliases: [mrozia, m’rouzia, مروزية]
summary:
  fr: Agneau confit au miel, aux raisins secs et au ras el-hanout, préparé dans les jours qui suivent l’Aïd el-Kébir.
  en: Lamb slow-cooked with honey, raisins and ras el hanout, made in the days after Eid al-Adha.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 170
festive: true
frequency: sometimes
occasions: [eid_adha]
keeps: 4
freezes: true
goes_with: [ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Mrouzia, en: Mrouzia}, alternatives: [ma-khobz, dz-baguette]}
advance:
  hours: 8
  fr: Frottez l’agneau de ras el-hanout, de gingembre, de safran et de sel, et gardez-le au frais.
  en: Rub the lamb with the ras el hanout, ginger, saffron and salt, and keep it in the fridge.
art: {vessel: plate, plating: pool, sauce: smooth dark_brown, toppings: [meat dark_brown, raisin, almond]}
ingredients:
  - 1.2 kg lamb | collier et souris | neck and shank
  - 4 tsp ras_el_hanout
  - 1 tsp ground_ginger
  - 2 pinch saffron
  - 2 onion | râpés | grated
  - 2 tbsp smen
  - 220 g raisins
  - 100 g honey
  - 1 tsp cinnamon
  - 70 g almonds | mondées | blanched
  - 700 ml water
  - 450 g round_bread for_starch
  - salt
steps:
  - fr: Dans une cocotte épaisse, faites revenir la viande et les oignons 10 min dans le smen, sans brûler les épices.
    en: In a heavy pot, fry the meat and onions in the smen for 10 min without scorching the spices.
  - fr: Ajoutez l’eau et laissez frémir 2 h à couvert. Mettez les raisins secs à gonfler dans de l’eau tiède.
    en: Add the water and simmer, covered, for 2 h. Put the raisins to plump in warm water.
  - fr: Incorporez les raisins égouttés, le miel et la cannelle. Laissez réduire 25 min en arrosant, jusqu’à obtenir une sauce sombre et sirupeuse.
    en: Stir in the drained raisins, honey and cinnamon. Reduce for 25 min, basting, until the sauce is dark and syrupy.
  - fr: Faites blondir les amandes 5 min à sec et semez-les sur la mrouzia.
    en: Lightly brown the almonds in a dry pan for 5 min and scatter them over the mrouzia.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
