title: {fr: Chaya, en: Shaiya}
aliases: [shayya, sheya, شية]
summary:
  fr: Mouton rissolé dans sa propre graisse et trempé dans du piment au citron, le premier plat de l’Aïd.
  en: Lamb browned in its own fat and dipped in chilli and lime, the first dish of Eid.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: sometimes
occasions: [eid_adha]
keeps: 2
goes_with: [sd-salata-aswad]
starch: {side: eg-pain-baladi, dish: {fr: Chaya, en: Shaiya}, alternatives: [et-dabo, sd-kisra]}
art: {vessel: skillet, plating: pile, sauce: minced green, toppings: [chop brown, onion, lime, leaves]}
ingredients:
  - 1 kg lamb | en petits morceaux | in small pieces
  - 200 ml water
  - 1 tsp black_pepper
  - 1 tsp ground_coriander
  - 3 green_chilli optional
  - 2 clove garlic
  - 3 lime
  - 1 onion | en quartiers | in wedges
  - 4 pita for_starch
  - salt
steps:
  - fr: Mettez l’agneau salé et l’eau dans une grande poêle, couvrez et cuisez 30 min à feu moyen.
    en: Put the salted lamb and the water in a large pan, cover and cook over medium heat for 30 min.
  - fr: Découvrez et laissez-le frire 18 min dans le gras rendu, jusqu’à ce que les bords croustillent. Ajoutez le poivre et la coriandre.
    en: Uncover and let it fry in the rendered fat for 18 min, until the edges crisp. Add the pepper and coriander.
  - fr: Pendant ce temps, pilez les piments et l’ail et noyez-les dans le jus des citrons verts.
    en: Meanwhile, pound the chillies and garlic and drown them in the lime juice.
  - fr: Servez sur un plateau avec cette sauce et l’oignon cru.
    en: Serve on a tray with this dip and the raw onion.
  - fr: Présentez les pains pita à côté.
    en: Serve the pittas alongside.
    for_starch: true
