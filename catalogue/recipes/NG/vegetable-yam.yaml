title: {fr: Igname aux feuilles vertes, en: Vegetable yam}
aliases: [ji akwukwo nri, ji abubo]
summary:
  fr: Dés d’igname roulés dans une masse de feuilles à l’huile rouge, plat igbo de la saison des pluies.
  en: Diced yam tumbled in a mass of greens and palm oil, an Igbo dish of the rainy season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: regional
keeps: 2
art: {vessel: clay, plating: pool, base: tubers yellow, sauce: leafy green, toppings: [leaves, onion purple]}
ingredients:
  - 1.1 kg yam
  - 500 g amaranth_leaves
  - 1 red_onion
  - 1 scotch_bonnet optional
  - 40 g ugba
  - 4 tbsp palm_oil
  - salt
steps:
  - fr: Détaillez l’igname pelée en dés et cuisez-les 13 min dans de l’eau bouillante salée.
    en: Dice the peeled yam and cook it in boiling salted water for 13 min.
  - fr: Posez les feuilles d’amarante par-dessus, laissez cuire à couvert 4 min, puis sortez-les, pressez-les et hachez-les. Égouttez l’igname.
    en: Lay the amaranth leaves on top, cook, covered, for 4 min, then lift them out, squeeze and chop. Drain the yam.
  - fr: Écrasez l’oignon et le piment au mortier et chauffez-les 3 min avec l’huile de palme et l’ugba.
    en: Crush the onion and Scotch bonnet in a mortar and heat them for 3 min with the palm oil and ugba.
  - fr: Ajoutez les feuilles, puis l’igname, et secouez la marmite jusqu’à ce que chaque dé soit enrobé de feuilles.
    en: Add the leaves, then the yam, and shake the pot until every piece is coated in greens.
