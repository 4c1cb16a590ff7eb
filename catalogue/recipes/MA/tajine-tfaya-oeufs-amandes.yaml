title: {fr: Tajine aux œufs durs et amandes, en: Lamb tagine with eggs and almonds}
aliases: [tajine tfaya, tfaya de Tétouan, طاجين التفاية]
summary:
  fr: La tfaya salée de Fès et de Tétouan, un agneau au safran garni d’œufs et d’amandes pour les noces.
  en: The savoury tfaya of Fez and Tetouan, saffron lamb garnished with eggs and almonds for weddings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 130
festive: true
frequency: regional
occasions: [ceremony]
keeps: 3
goes_with: [ma-zaalouk]
starch: {side: ma-pain-rond, dish: {fr: Tajine aux œufs durs et amandes, en: Lamb tagine with eggs and almonds}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: plate, plating: pool, sauce: onion gold, toppings: [meat, egg, almond]}
ingredients:
  - 1.2 kg lamb
  - 6 egg
  - 100 g almonds | mondées | blanched
  - 4 onion | hachés | chopped
  - 0.5 bunch fresh_coriander | ficelée | tied
  - 2 tsp ground_ginger
  - 2 pinch saffron
  - 2 tsp smen
  - 2 tbsp vegetable_oil
  - 600 ml water
  - 500 g round_bread for_starch
  - salt
steps:
  - fr: Faites dorer les amandes 4 min dans l’huile, au fond de la cocotte, et retirez-les.
    en: Fry the almonds in the oil in the bottom of the pot for 4 min until golden, and lift them out.
  - fr: Dans la même cocotte, faites revenir l’agneau 10 min avec le smen, les oignons, le gingembre, le safran et du sel. Ajoutez l’eau et la coriandre et laissez cuire à couvert 1 h 30 à feu doux.
    en: In the same pot, fry the lamb for 10 min with the smen, onions, ginger, saffron and salt. Add the water and coriander and cook, covered, for 1 h 30 over low heat.
  - fr: Pendant ce temps, faites durcir les œufs 10 min, écalez-les et coupez-les en deux.
    en: Meanwhile, hard-boil the eggs for 10 min, shell and halve them.
  - fr: Ôtez le bouquet et réduisez la sauce 12 min, jusqu’à ce qu’elle soit onctueuse. Entourez la viande d’œufs et couvrez d’amandes.
    en: Remove the herbs and reduce the sauce for 12 min until velvety. Ring the meat with eggs and cover with almonds.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
