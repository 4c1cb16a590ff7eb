title: {fr: Agneau à la vapeur, en: Steamed lamb}
aliases: [lham mbakhar, lham mfouar, لحم مبخر, لحم مفور]
summary:
  fr: Épaule cuite à la seule vapeur jusqu’à fondre, mangée avec sel et cumin pendant l’Aïd.
  en: Shoulder cooked in steam alone until it melts, eaten with salt and cumin during Eid.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 185
festive: true
frequency: sometimes
occasions: [eid_adha]
keeps: 2
goes_with: [ma-salade-marocaine, ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Agneau à la vapeur, en: Steamed lamb}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: clay, plating: beside, base: loaf, toppings: [chop tan, onion], finish: spice}
ingredients:
  - 1.5 kg lamb_shoulder | en gros morceaux | in large pieces
  - 6 onion | petits, entiers | small, whole
  - 1 bunch parsley
  - 1 tbsp smen
  - 1 pinch saffron
  - 1 tbsp cumin
  - 500 g round_bread for_starch
  - salt
steps:
  - fr: Écrasez le safran avec du sel, mêlez au smen et frottez-en l’épaule d’agneau.
    en: Crush the saffron with salt, blend into the smen and rub it over the lamb shoulder.
  - fr: Tapissez le panier du couscoussier de persil, posez-y la viande et couvrez d’un linge humide replié sur le couvercle.
    en: Line the top of a couscous steamer with the parsley, add the meat and cover with a damp cloth, its ends folded up over the lid.
  - fr: Cuisez 2 h sur une eau à franche ébullition, en complétant le niveau. Ajoutez les oignons et poursuivez 50 min, jusqu’à ce que la chair tombe de l’os.
    en: Steam over briskly boiling water for 2 h, topping it up. Add the onions and continue for 50 min, until the meat drops from the bone.
  - fr: Servez sans attendre ; chacun trempe ses bouchées dans le cumin mêlé de sel.
    en: Serve at once; everyone dips each mouthful in the cumin mixed with salt.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
