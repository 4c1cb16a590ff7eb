title: {fr: Marmite de moules de la côte ouest, en: West Coast mussel pot}
aliases: [mosselpot]
summary:
  fr: Moules de Saldanha à l’ail, au vin et à la crème, ouvertes sur la plage au coucher du soleil.
  en: Saldanha mussels with garlic, wine and cream, steamed open on the beach at sunset.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: regional
keeps: 0
starch: {side: ma-pain-rond, dish: {fr: Marmite de moules de la côte ouest, en: West Coast mussel pot}, alternatives: [ci-riz-blanc, ma-frites]}
art: {vessel: pot, plating: pool, sauce: creamy cream, toppings: [mussel, bread_slice], finish: herbs}
ingredients:
  - 1.6 kg mussels
  - 1 onion
  - 4 clove garlic
  - 20 g butter
  - 200 ml white_wine
  - 150 ml cream
  - 0.5 bunch parsley
  - 350 g round_bread for_starch
steps:
  - fr: Grattez et ébarbez les moules ; jetez celles qui sont cassées ou ne se referment pas.
    en: Scrub and debeard the mussels; discard any that are cracked or will not close.
  - fr: Faites suer l’oignon et l’ail hachés 4 min dans le beurre, versez le vin blanc et portez à ébullition.
    en: Sweat the chopped onion and garlic in the butter for 4 min, pour in the white wine and bring to the boil.
  - fr: Ajoutez les moules et laissez cuire à couvert 6 min à feu vif. Écartez celles qui restent fermées.
    en: Add the mussels and cook, covered, for 6 min over high heat. Remove any that stay shut.
  - fr: Mêlez la crème et le persil au jus, puis chauffez 2 min.
    en: Stir the cream and parsley into the liquor and heat for 2 min.
  - fr: Servez avec le pain en grosses tranches.
    en: Serve with thick slices of the bread.
    for_starch: true
