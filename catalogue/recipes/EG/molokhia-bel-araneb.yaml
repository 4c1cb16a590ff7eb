title: {fr: Molokhia au lapin, en: Molokhia with rabbit}
aliases: [molokheya bel araneb, ملوخية بالأرانب]
summary:
  fr: La molokhia des grands jours à la campagne, au bouillon de lapin, que l’on mange avec des cornets de pain.
  en: Country molokhia for great occasions, made on rabbit broth and scooped up with cones of bread.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 100
festive: true
frequency: sometimes
keeps: 2
freezes: true
goes_with: [eg-salata-baladi, eg-tamatem-metabbela]
starch: {side: eg-pain-baladi, dish: {fr: Molokhia au lapin, en: Molokhia with rabbit}, alternatives: [eg-roz-abyad, eg-roz-bil-shareya]}
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: leafy green, toppings: [chop caramel]}
ingredients:
  - 1.2 kg rabbit | découpé | jointed
  - 2 tbsp vinegar
  - 1 onion
  - 2 mastic
  - 2 bay_leaf
  - 500 g jute_leaves
  - 10 clove garlic
  - 2 tsp ground_coriander
  - 3 tbsp ghee
  - 1.2 l water
  - 6 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Frottez le lapin de vinaigre et essuyez-le. Cuisez-le 1 h 10 dans l’eau frémissante avec l’oignon, le mastic, le laurier et du sel.
    en: Rub the rabbit with the vinegar and wipe it. Simmer for 1 h 10 in the water with the onion, mastic, bay leaves and salt.
  - fr: Pendant ce temps, lavez et épongez la corète, hachez-la au berceau, presque en pâte, et pilez l’ail avec la coriandre.
    en: Meanwhile, wash the jute leaves, pat them dry and mince with a rocking knife, almost to a paste, and pound the garlic with the coriander.
  - fr: Faites frire les morceaux égouttés 8 min dans le ghee, réservez-les, puis faites-y roussir l’ail.
    en: Fry the drained pieces in the ghee for 8 min, set aside, then brown the garlic in the same fat.
  - fr: Déglacez avec le bouillon filtré, battez-y la corète et retirez du feu après 5 min de frémissement.
    en: Deglaze with the strained broth, beat in the jute leaves and take off the heat after 5 min of simmering.
  - fr: Servez en bols, le lapin à part.
    en: Serve in bowls, with the rabbit on the side.
  - fr: Pliez des morceaux de pain pita en cuillère pour puiser la soupe.
    en: Fold pieces of pitta into scoops for the soup.
    for_starch: true
