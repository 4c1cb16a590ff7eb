title: {fr: Dibi, en: Dibi}
aliases: [dibiterie, mouton grillé]
summary:
  fr: Le mouton grillé des dibiteries, emballé avec oignons et moutarde et mangé avec les doigts tard le soir.
  en: Grill-house mutton, wrapped up with onions and mustard and eaten with the fingers late at night.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
occasions: [eid_adha]
keeps: 1
goes_with: [sn-sauce-kaani, sn-ataya]
starch: {side: sn-pain, dish: {fr: Dibi, en: Dibi}, alternatives: [ma-frites]}
art: {vessel: board, plating: beside, base: baguette, toppings: [chop, onion, chilli], finish: spice}
ingredients:
  - 900 g lamb_chops
  - 1 stock_cube
  - 1 tsp black_pepper
  - 3 onion | en lamelles | thinly sliced
  - 3 tbsp mustard
  - 1 tbsp vinegar
  - 0.5 tsp chilli_powder optional
  - 1.5 baguette for_starch
steps:
  - fr: Émiettez le cube avec le poivre et frottez-en les côtelettes d’agneau.
    en: Crumble the stock cube with the pepper and rub it into the lamb chops.
  - fr: Grillez-les 12 min sur des braises vives ou sous le gril, en les retournant, jusqu’à ce que le gras croustille.
    en: Cook them over hot embers or under the grill for 12 min, turning, until the fat is crisp.
  - fr: Mélangez les oignons, le vinaigre et la moitié de la moutarde. Enfermez-les avec la viande dans du papier cuisson doublé d’aluminium.
    en: Toss the onions with the vinegar and half the mustard. Seal them with the meat in baking paper wrapped in foil.
  - fr: "Laissez le paquet 20 min au bord du feu ou au four préchauffé à 200 °C : les oignons s’attendrissent dans le jus."
    en: Leave the parcel at the edge of the fire or in a preheated 200 °C oven for 20 min, so the onions wilt in the juices.
  - fr: Ouvrez à table, avec le piment et le reste de moutarde.
    en: Open it at the table, with the chilli powder and the remaining mustard.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
