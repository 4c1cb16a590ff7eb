title: {fr: Dibi sogo, en: Dibi sogo}
aliases: [dibi malien, mouton rôti de dibiterie]
summary:
  fr: Le mouton lentement rôti au four à bois des dibiteries de Bamako, partagé le soir avec de l’oignon cru et une poudre pimentée.
  en: The mutton slowly roasted in the wood ovens of Bamako’s grill houses, shared in the evening with raw onion and a hot seasoning.
type: main
meals: [dinner]
servings: 4
minutes: 150
frequency: sometimes
occasions: [eid_adha]
keeps: 2
starch: {side: sn-pain, dish: {fr: Dibi sogo, en: Dibi sogo}, alternatives: [ci-alloco-nature, ci-attieke-nature, ma-frites]}
art: {vessel: enamel, plating: beside, base: baguette, toppings: [meat, onion], finish: spice}
ingredients:
  - 1 kg lamb | épaule et poitrine, en très gros morceaux | shoulder and breast, in very large pieces
  - 1 tbsp vegetable_oil
  - 1 stock_cube
  - 1 tsp chilli_powder optional
  - 0.5 tsp black_pepper
  - 2 onion | en fines lamelles | thinly sliced
  - 1 baguette for_starch
  - salt
steps:
  - fr: Chauffez le four à 160 °C. Entaillez le mouton, frottez-le d’huile et d’un peu de sel, et rangez-le dans un plat, le gras vers le haut.
    en: Heat the oven to 160 °C. Slash the lamb, rub it with the oil and a little salt, and lay it in a tin, fat side up.
  - fr: Couvrez de papier d’aluminium et laissez rôtir 1 h 40, jusqu’à ce qu’un couteau entre sans résistance.
    en: Cover with foil and roast for 1 h 40, until a knife meets no resistance.
  - fr: Découvrez, videz la graisse fondue et faites dorer 15 min à 240 °C. Écrasez le cube avec le piment et le poivre.
    en: Uncover, pour off the melted fat and brown at 240 °C for 15 min. Crush the stock cube with the chilli powder and pepper.
  - fr: Débitez la viande en bouchées sur du papier cuisson, mêlez-y les oignons et la moitié de la poudre, puis fermez le paquet et laissez reposer 5 min.
    en: Chop the meat into mouthfuls on baking paper, toss with the onions and half the seasoning, then close the parcel and rest for 5 min.
  - fr: Servez à même le papier, avec le reste de poudre pour y tremper chaque morceau.
    en: Serve straight from the paper, with the remaining seasoning for dipping.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
