title: {fr: Tanjia de Marrakech, en: Marrakech tanjia}
aliases: [tangia, tanjia marrakchia, طنجية]
summary:
  fr: Jarret confit au cumin dans une jarre, que les artisans de Marrakech confient aux cendres du hammam.
  en: Shin slow-cooked with cumin in an urn, which Marrakech craftsmen leave in the hammam embers.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 320
festive: true
frequency: regional
keeps: 3
freezes: true
goes_with: [ma-salade-marocaine, ma-the-menthe, ma-oranges-cannelle]
starch: {side: ma-pain-rond, dish: {fr: Tanjia de Marrakech, en: Marrakech tanjia}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: clay, plating: pool, sauce: clear caramel gold, toppings: [meat, lime yellow]}
ingredients:
  - 1.6 kg beef_on_bone | jarret en tranches épaisses | shin in thick slices
  - 10 clove garlic | entier | whole
  - 1 preserved_lemon | en quartiers | quartered
  - 1 tbsp cumin
  - 1 tsp ras_el_hanout
  - 2 pinch saffron
  - 1 tbsp smen
  - 2 tbsp olive_oil
  - 250 ml water
  - 600 g round_bread for_starch
  - 1 tsp salt
steps:
  - fr: Massez le bœuf avec le cumin, le ras el-hanout, le safran émietté et le sel.
    en: Massage the beef with the cumin, ras el hanout, crumbled saffron and a little salt.
  - fr: Tassez-le dans une jarre ou une cocotte étroite avec l’ail, le citron confit, le smen, l’huile et l’eau.
    en: Pack it into an earthenware urn or narrow casserole with the garlic, preserved lemon, smen, oil and water.
  - fr: Fermez hermétiquement avec du papier cuisson puis de l’aluminium. Mettez à four froid, réglez sur 140 °C et laissez 5 h sans ouvrir.
    en: Seal tightly with baking paper, then foil. Put in a cold oven, set it to 140 °C and leave for 5 h without opening.
  - fr: "Renversez dans un plat creux : la viande doit céder sous la cuillère, dans un jus court et onctueux."
    en: Tip into a deep dish; the meat should give way under a spoon, in scant, sticky juices.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
