title: {fr: Méchoui d’épaule d’agneau, en: Mechoui lamb shoulder}
aliases: [mechwi, choua, مشوي]
summary:
  fr: Épaule rôtie très lentement, que l’on effiloche avec les doigts et trempe dans le sel et le cumin les jours de fête.
  en: Very slowly roasted shoulder, pulled apart by hand and dipped in salt and cumin on feast days.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 260
festive: true
frequency: rare
occasions: [eid_adha, ceremony]
keeps: 3
goes_with: [ma-salade-marocaine, ma-zaalouk, ma-the-menthe]
same_as: dz-mechoui
starch: {side: ma-pain-rond, dish: {fr: Méchoui d’épaule d’agneau, en: Mechoui lamb shoulder}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: board, plating: beside, base: loaf, toppings: [chop caramel], finish: spice}
ingredients:
  - 1.6 kg lamb_shoulder
  - 40 g butter | mou | soft
  - 4 clove garlic | écrasé | crushed
  - 4 tsp cumin
  - 1 tsp ground_coriander
  - 1 pinch saffron
  - 250 ml water
  - 500 g round_bread for_starch
  - salt
steps:
  - fr: Chauffez le four à 160 °C. Malaxez le beurre avec l’ail, la coriandre, le safran, la moitié du cumin et du sel.
    en: Heat the oven to 160 °C. Mash the butter with the garlic, coriander, saffron, half the cumin and some salt.
  - fr: Entaillez profondément l’épaule d’agneau et enduisez-la de ce beurre. Posez-la dans un plat avec l’eau et couvrez d’aluminium.
    en: Slash the lamb shoulder deeply and smear it with this butter. Set it in a tin with the water and cover with foil.
  - fr: Faites rôtir 3 h 30 en arrosant de temps à autre, jusqu’à ce que l’os tourne librement.
    en: Roast for 3 h 30, basting now and then, until the bone twists freely.
  - fr: Découvrez, montez à 230 °C et laissez la peau croustiller 20 min.
    en: Uncover, turn the oven up to 230 °C and let the skin crisp for 20 min.
  - fr: Présentez entière, avec des coupelles de sel et du cumin restant.
    en: Serve it whole, with saucers of salt and the remaining cumin.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
