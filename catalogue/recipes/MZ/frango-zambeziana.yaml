title: {fr: Frango à zambeziana, en: Frango à zambeziana}
aliases: [galinha à zambeziana, Zambezi chicken]
summary:
  fr: Poulet grillé arrosé sans cesse de lait de coco, la fierté de Quelimane pour les repas de fête.
  en: Chicken grilled under a constant basting of coconut milk, Quelimane’s pride at festive meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 2
goes_with: [mz-salada]
starch: {side: tz-wali-mweupe, dish: {fr: Frango à zambeziana, en: Frango à zambeziana}, alternatives: [tz-wali-wa-nazi, mz-xima]}
advance:
  hours: 4
  fr: Faites mariner au frais le poulet ouvert à plat avec l’ail pilé, le laurier, le jus du citron, du sel et un tiers du lait de coco.
  en: Marinate the spatchcocked chicken in the fridge with the pounded garlic, bay leaf, lemon juice, salt and a third of the coconut milk.
art: {vessel: board, plating: beside, base: rice, toppings: [whole_chicken gold, lime yellow, coconut]}
ingredients:
  - 1.2 kg chicken
  - 1 tin coconut_milk
  - 7 clove garlic
  - 1 bay_leaf
  - 1 lemon
  - 280 g rice for_starch
  - salt
steps:
  - fr: Égouttez le poulet. Faites bouillir sa marinade 5 min avec le reste du lait de coco, et gardez-en la moitié pour la table.
    en: Drain the chicken. Boil its marinade for 5 min with the remaining coconut milk, and keep half for the table.
  - fr: Grillez le poulet 45 min sur des braises douces, en le retournant et en le badigeonnant très souvent.
    en: Grill the chicken for 45 min over gentle coals, turning and basting very often.
  - fr: Pendant ce temps, faites cuire le riz 18 min à couvert dans deux fois son volume d’eau légèrement salée.
    en: Meanwhile, cook the rice under a lid for 18 min in twice its volume of lightly salted water.
    for_starch: true
  - fr: Quand la peau est ambrée et que le jus de la cuisse sort clair, découpez et nappez de la sauce réservée.
    en: When the skin is amber and the thigh juices run clear, carve and coat with the reserved sauce.
