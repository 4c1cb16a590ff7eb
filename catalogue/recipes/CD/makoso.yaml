title: {fr: Makoso, en: Makoso}
aliases: [makoso ya ngulu, pieds de porc]
summary:
  fr: Pieds de porc fondants dans un jus pimenté, que l’on ronge entre amis dans les bars de Kinshasa.
  en: Melting pig’s trotters in a peppery gravy, gnawed among friends in Kinshasa’s bars.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 165
frequency: sometimes
keeps: 3
freezes: true
starch: {side: cd-chikwangue, dish: {fr: Makoso, en: Makoso}, alternatives: [cd-fufu-de-manioc]}
art: {vessel: bowl, plating: beside, base: sticks, sauce: onion rust, toppings: [meat tan, chilli]}
ingredients:
  - 1.4 kg pig_trotters | fendus et coupés | split and chopped
  - 2 tbsp vinegar
  - 2 onion
  - 3 tomato
  - 5 clove garlic
  - 2 sprig celery
  - 3 bay_leaf
  - 1 scotch_bonnet optional
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Flambez les soies des pieds de porc, faites-les bouillir 10 min dans de l’eau additionnée du vinaigre et rincez-les.
    en: Singe the bristles off the trotters, boil for 10 min in water with the vinegar and rinse.
  - fr: Couvrez-les d’eau propre avec le laurier, le céleri et du sel, et laissez frémir 1 h 45.
    en: Cover with clean water, add the bay leaves, celery and salt, and simmer for 1 h 45.
  - fr: Ajoutez les oignons, les tomates, l’ail et le piment hachés. Faites réduire 35 min à découvert, jusqu’à ce que le jus soit sirupeux et que les os se détachent.
    en: Add the chopped onions, tomatoes, garlic and Scotch bonnet. Reduce uncovered for 35 min, until the gravy is syrupy and the bones come loose.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec les makoso.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the makoso.
    for_starch: true
  - fr: Servez brûlant, avant que la sauce ne fige.
    en: Serve scalding, before the sauce sets.
