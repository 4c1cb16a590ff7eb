title: {fr: Mintoumba, en: Mintoumba}
aliases: [mitoumba, ntoumba]
summary:
  fr: Pain bassa de manioc fermenté à l’huile rouge et au piment, que l’on achète en passant à Édéa.
  en: A Bassa loaf of fermented cassava with red oil and chilli, bought when passing through Edéa.
type: side
servings: 8
minutes: 120
frequency: regional
keeps: 4
freezes: true
art: {vessel: leaf, plating: pile, toppings: [roll orange, chilli]}
ingredients:
  - 1 kg cassava_dough
  - 130 ml palm_oil
  - 1 scotch_bonnet optional
  - 4 banana_leaf
  - 1.5 tsp salt
steps:
  - fr: Retirez les fibres de la pâte de manioc et pilez-la jusqu’à ce qu’elle soit lisse.
    en: Pick the fibres out of the cassava dough and pound it until smooth.
  - fr: Pétrissez-y l’huile de palme tiédie, le sel et le piment écrasé, jusqu’à obtenir une belle teinte jaune orangé.
    en: Knead in the warmed palm oil, salt and crushed Scotch bonnet, until evenly orange-yellow.
  - fr: Enveloppez des rouleaux longs comme la main dans les feuilles de bananier assouplies et ficelez-les serré.
    en: Wrap hand-length logs in the softened banana leaves and tie tightly.
  - fr: Faites cuire 1 h 30 à la vapeur en surveillant le niveau d’eau, jusqu’à ce qu’ils soient élastiques à cœur. Servez tiède, en tranches.
    en: Steam for 1 h 30, watching the water level, until springy to the centre. Serve warm, in slices.
