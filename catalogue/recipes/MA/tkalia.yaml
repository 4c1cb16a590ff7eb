title: {fr: Tkalia, en: Tkalia}
aliases: [douara marocaine, tqalia, tripes à la marocaine, تقلية, دوارة]
summary:
  fr: Tripes et foie de mouton au citron confit, mijotés le premier jour de l’Aïd el-Kébir.
  en: Sheep’s tripe and liver with preserved lemon, stewed on the first day of Eid al-Adha.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 190
frequency: sometimes
occasions: [eid_adha]
keeps: 2
freezes: true
goes_with: [ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Tkalia, en: Tkalia}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: clay, plating: beside, base: loaf, sauce: chunky rust, toppings: [meat tan, olive, lime yellow]}
ingredients:
  - 1 kg tripe | de mouton, nettoyées | sheep’s, cleaned
  - 250 g lamb_liver | en dés | diced
  - 2 onion | hachés | chopped
  - 2 tomato | râpées | grated
  - 8 clove garlic | écrasé | crushed
  - 1 bunch fresh_coriander | hachée | chopped
  - 1 tbsp paprika
  - 1 tbsp cumin
  - 1 preserved_lemon | en dés | diced
  - 80 g green_olives optional
  - 2 tbsp vinegar
  - 3 tbsp olive_oil
  - 1.2 l water
  - 500 g round_bread for_starch
  - salt
steps:
  - fr: Ébouillantez les tripes 10 min dans une eau additionnée du vinaigre, rafraîchissez-les et coupez-les en petits carrés.
    en: Boil the tripe for 10 min in water with the vinegar, cool under the tap and cut into small squares.
  - fr: Faites-les suer 10 min dans l’huile avec les oignons, l’ail, la coriandre, le paprika, le cumin et du sel.
    en: Sweat it in the oil for 10 min with the onions, garlic, coriander, paprika, cumin and salt.
  - fr: Ajoutez les tomates et l’eau, couvrez et comptez 2 h de petit feu, jusqu’à ce qu’elles ne résistent plus sous la dent.
    en: Add the tomatoes and water, cover and allow 2 h on a low heat, until it is no longer chewy.
  - fr: Ajoutez le foie, le citron confit et les olives. Laissez épaissir 25 min à découvert.
    en: Stir in the liver, preserved lemon and olives. Thicken, uncovered, for 25 min.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
