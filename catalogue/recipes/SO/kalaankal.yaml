title: {fr: Kalaankal, en: Kalaankal}
aliases: [kalankal]
summary:
  fr: Bœuf cuit à sec jusqu’à être tendre, puis rissolé avec beaucoup d’oignons, servi le soir avec des galettes.
  en: Beef cooked dry until tender, then fried with plenty of onions, served in the evening with flatbread.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 3
freezes: true
goes_with: [so-basbaas]
starch: {side: so-kimis, dish: {fr: Kalaankal, en: Kalaankal}, alternatives: [mu-riz-blanc, so-canjeero-nature]}
art: {vessel: skillet, plating: beside, base: chapati, sauce: onion brown, toppings: [meat, pepper green]}
ingredients:
  - 600 g beef | en lanières épaisses | in thick strips
  - 400 ml water
  - 4 clove garlic | pilées | crushed
  - 3 tbsp vegetable_oil
  - 3 onion | en anneaux | in rings
  - 1 green_pepper | en lanières | in strips
  - 1 tbsp xawaash
  - 1 tbsp vinegar
  - 5 chapati for_starch
  - salt
steps:
  - fr: Faites frémir le bœuf 50 min à couvert avec l’eau, l’ail et du sel. Découvrez et laissez la casserole s’assécher.
    en: Simmer the beef, covered, for 50 min with the water, garlic and salt. Uncover and let the pan cook dry.
  - fr: Versez l’huile et faites brunir la viande 6 min avec le xawaash.
    en: Pour in the oil and brown the meat for 6 min with the xawaash.
  - fr: "Ajoutez les oignons et le poivron, remuez 7 min à feu vif et déglacez au vinaigre : il ne doit pas rester de sauce."
    en: "Add the onions and green pepper, stir over high heat for 7 min and splash in the vinegar: no sauce should remain."
  - fr: Servez avec les chapatis chauds.
    en: Serve with the hot chapatis.
    for_starch: true
