title: {fr: Tajine de slaoui, en: Bottle gourd tagine}
aliases: [graa slaouia, tajine de slaouia, طاجين السلاوي]
summary:
  fr: Agneau et longue courge vert pâle, mijotés au gingembre et à la tomate pour un déjeuner d’été.
  en: Lamb and long, pale green gourd, simmered with ginger and tomato for a summer lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
frequency: sometimes
keeps: 3
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Tajine de slaoui, en: Bottle gourd tagine}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: chunky orange, toppings: [courgette light_green, meat], finish: herbs}
ingredients:
  - 550 g lamb | en morceaux | in pieces
  - 1.3 kg bottle_gourd
  - 2 tomato | râpées | grated
  - 1 onion | haché | chopped
  - 4 clove garlic | haché | chopped
  - 0.5 bunch parsley | haché | chopped
  - 2 tsp ground_ginger
  - 1 tsp turmeric
  - 3 tbsp olive_oil
  - 500 ml water
  - 360 g round_bread for_starch
  - salt
steps:
  - fr: Dans une cocotte, dorez l’agneau 8 min dans l’huile avec l’oignon, l’ail, le gingembre, le curcuma et du sel.
    en: In a casserole, brown the lamb in the oil for 8 min with the onion, garlic, ginger, turmeric and salt.
  - fr: Ajoutez les tomates et l’eau, couvrez et laissez mijoter 1 h, jusqu’à ce que la viande commence à s’attendrir.
    en: Add the tomatoes and water, cover and simmer for 1 h, until the meat begins to soften.
  - fr: "Pendant ce temps, pelez la courge, retirez son cœur spongieux et coupez la chair en bâtons. Goûtez-en un soupçon cru et recrachez-le : si elle est amère, jetez-la entièrement, car elle est toxique même cuite."
    en: Meanwhile, peel the bottle gourd, remove its spongy core and cut the flesh into batons. Taste a sliver raw and spit it out; if it is bitter, throw the whole gourd away, as it is toxic even when cooked.
  - fr: Posez la courge et le persil sur la viande et cuisez 30 min à couvert, jusqu’à ce que les morceaux soient translucides.
    en: Lay the gourd and parsley on the meat and cook, covered, for 30 min, until the pieces are translucent.
  - fr: Faites épaissir la sauce 10 min à découvert, sans remuer.
    en: Thicken the sauce, uncovered, for 10 min without stirring.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
