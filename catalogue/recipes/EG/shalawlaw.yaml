title: {fr: Chalawlaw, en: Shalawlaw}
aliases: [shalolo, شلولو]
summary:
  fr: Molokhia froide et sans cuisson de Haute-Égypte, à l’ail et au citron, mangée pendant le jeûne d’août.
  en: Upper Egypt’s cold, uncooked molokhia with garlic and lime, eaten during the August fast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 15
frequency: regional
keeps: 0
starch: {side: ma-pain-rond, dish: {fr: Chalawlaw, en: Shalawlaw}, alternatives: [eg-pain-baladi, et-dabo]}
art: {vessel: clay, plating: beside, base: loaf tan, sauce: leafy dark_green, toppings: [lime, onion]}
ingredients:
  - 50 g dried_jute_leaves
  - 5 clove garlic
  - 1 green_chilli optional
  - 3 lime
  - 600 ml water | très froide | very cold
  - 4 spring_onion
  - 2 round_bread for_starch
  - salt
steps:
  - fr: Écrasez au mortier l’ail, le piment et du sel, puis délayez avec le jus des citrons verts et l’eau.
    en: Crush the garlic, chilli and salt in a mortar, then thin with the lime juice and water.
  - fr: Frottez la corète séchée à travers une passoire au-dessus du bol, en fouettant.
    en: Rub the dried jute leaves through a sieve over the bowl, whisking.
  - fr: Laissez épaissir 8 min, jusqu’à ce que le mélange file.
    en: Leave to thicken for 8 min, until it draws into threads.
  - fr: Servez avec les oignons verts, à croquer entre deux bouchées.
    en: Serve with the spring onions, to bite on between mouthfuls.
  - fr: Trempez le pain dans le bol.
    en: Dip the bread in the bowl.
    for_starch: true
